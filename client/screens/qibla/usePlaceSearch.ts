import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { parsePlaceQuery } from '@/lib/places/parsePlaceQuery';
import {
  findSingleExactMatch,
  type Place,
  POSTAL_CODE_LENGTHS,
  type PostalCountry,
} from '@/lib/places/places';

import { findPlaces } from './findPlaces';

interface SearchFields {
  text: string;
  country: PostalCountry;
}

/** Why a submitted search selected no place. */
interface SearchFeedback {
  message: string;
  isError: boolean;
}

interface PlaceSearch extends SearchFields {
  suggestions: Place[];
  feedback: SearchFeedback | null;
  changeFields: (fields: Partial<SearchFields>) => void;
  submitSearch: () => Promise<void>;
}

export function usePlaceSearch(onSelect: (place: Place) => void): PlaceSearch {
  const { postalLookup } = useRuntime().services;
  const { t } = useLocalizer();
  const [fields, setFields] = useState<SearchFields>({ text: '', country: 'DE' });
  const [suggestions, setSuggestions] = useState<Place[]>([]);
  const [feedback, setFeedback] = useState<SearchFeedback | null>(null);

  useEffect(() => {
    // A search that loads a table can resolve after a later search.
    let isLatestSearch = true;
    void findPlaces(postalLookup, parsePlaceQuery(fields.text), fields.country).then((matches) => {
      if (isLatestSearch) setSuggestions(matches.map(({ place }) => place));
    });
    return () => {
      isLatestSearch = false;
    };
  }, [postalLookup, fields]);

  function changeFields(changes: Partial<SearchFields>): void {
    const { text, country } = { ...fields, ...changes };
    setFields({ text, country: parsePlaceQuery(text).prefixCountry ?? country });
    setFeedback(null);
  }

  function getErrorMessage(): string {
    const { postalCode, name } = parsePlaceQuery(fields.text);
    const length = POSTAL_CODE_LENGTHS[fields.country];
    if (name !== '' || postalCode.length === length) return t('search.notFound');
    return postalCode === '' ? t('search.emptyField') : t('search.invalidCode', { length });
  }

  function showFeedback(newFeedback: SearchFeedback): void {
    setFeedback(newFeedback);
    AccessibilityInfo.announceForAccessibility(newFeedback.message);
  }

  async function submitSearch(): Promise<void> {
    const matches = await findPlaces(postalLookup, parsePlaceQuery(fields.text), fields.country);
    const place = findSingleExactMatch(matches);
    if (place) {
      onSelect(place);
    } else if (matches.length > 0) {
      Keyboard.dismiss();
      showFeedback({ message: t('search.chooseSuggestion'), isError: false });
    } else {
      showFeedback({ message: getErrorMessage(), isError: true });
    }
  }

  return { ...fields, suggestions, feedback, changeFields, submitSearch };
}
