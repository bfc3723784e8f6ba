import type { ReactNode } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { LocationFailure } from '@/services/LocationSource';

import { PlaceSearchForm } from './PlaceSearchForm';

interface Props {
  failure: LocationFailure | null;
  hasLocation: boolean;
}

/** The form comes first, so that its field and results stay above the keyboard. */
export function LocationChooser({ failure, hasLocation }: Props): ReactNode {
  const { locationController, services } = useRuntime();
  const { t } = useLocalizer();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => services.linkOpener.openSystemSettings(),
  };
  return (
    <>
      <PlaceSearchForm onSelect={locationController.selectPlace} />
      {failure && (
        <NoticeBanner
          title={t(`location.failures.${failure}`)}
          message={t('location.failureMessage')}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
      <TextButton
        icon="locate-outline"
        label={t('location.update')}
        appearance="secondary"
        onPress={locationController.requestGpsLocation}
      />
      {hasLocation && (
        <TextButton
          label={t('location.keep')}
          appearance="secondary"
          onPress={locationController.cancelSearch}
        />
      )}
    </>
  );
}
