import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import {
  parsePlaceQuery,
  type Place,
  POSTAL_CODE_LENGTHS,
  type PostalCountry,
} from '@/lib/places/places';
import { findUnambiguousTown } from '@/lib/places/townIndex';

interface SearchFields {
  text: string;
  country: PostalCountry;
}

interface PlaceSearch extends SearchFields {
  suggestions: Place[];
  errorMessage: string | null;
  changeFields: (fields: Partial<SearchFields>) => void;
  submitSearch: () => Promise<void>;
}

export function usePlaceSearch(onSelect: (place: Place) => void): PlaceSearch {
  const { postalLookup } = useRuntime().services;
  const { t } = useLocalizer();
  const [fields, setFields] = useState<SearchFields>({ text: '', country: 'DE' });
  const [towns, setTowns] = useState<Place[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const query = parsePlaceQuery(fields.text, fields.country);
  const townName = query.kind === 'townName' ? query.text : '';

  useEffect(() => {
    if (townName !== '') void postalLookup.findTowns(townName).then(setTowns);
  }, [postalLookup, townName]);

  function showError(message: string): void {
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function changeFields(changes: Partial<SearchFields>): void {
    setFields({ ...fields, ...changes });
    setErrorMessage(null);
  }

  async function submitSearch(): Promise<void> {
    if (query.kind === 'invalidPostalCode') {
      showError(t('search.invalidCode', { length: POSTAL_CODE_LENGTHS[fields.country] }));
    } else if (query.kind === 'postalCode') {
      const place = await postalLookup.findPostalCode(fields.country, query.text);
      if (place) onSelect(place);
      else showError(t('search.notFound'));
    } else {
      const matches = await postalLookup.findTowns(townName);
      const town = findUnambiguousTown(matches, townName);
      if (town) onSelect(town);
      else if (matches.length === 0) {
        showError(t(townName === '' ? 'location.failureMessage' : 'search.notFound'));
      }
    }
  }

  return {
    ...fields,
    suggestions: townName === '' ? [] : towns,
    errorMessage,
    changeFields,
    submitSearch,
  };
}
