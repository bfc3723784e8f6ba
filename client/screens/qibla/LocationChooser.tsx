import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { NoticeBanner } from '@/components/NoticeBanner';
import { TextButton } from '@/components/TextButton';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useRuntime } from '@/hooks/useRuntime';
import { useTravelState } from '@/hooks/useTravelState';
import { useLocalizer } from '@/i18n/localizerContext';
import { hasLeftSavedLocation } from '@/lib/travel/travelState';

import { PlaceSearchForm } from './PlaceSearchForm';

interface Props {
  hasLocation: boolean;
}

/** The form comes first, so that its field and results stay above the keyboard. */
export function LocationChooser({ hasLocation }: Props): ReactNode {
  const { locationController, services } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const failure = useStore(locationController.status, (status) => status.failure);
  const isActive = useIsScreenActive();
  const state = useTravelState();
  const { savedLocation } = state;
  const hasMoved = hasLeftSavedLocation(state);
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => services.linkOpener.openSystemSettings(),
  };

  useEffect(() => {
    if (isActive) void locationController.retryIfAccessGranted();
  }, [isActive, locationController]);

  return (
    <>
      <PlaceSearchForm onSelect={locationController.selectPlace} />
      {failure && (
        <NoticeBanner
          title={t(`location.failures.${failure}`)}
          message={t(hasMoved ? 'location.movedMessage' : 'location.failureMessage')}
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
      {/* A member may have entered the destination before the timezone changed. */}
      {!hasLocation && savedLocation?.source === 'postal' && (
        <TextButton
          label={t('location.keepPlace', { place: isolateText(savedLocation.label) })}
          appearance="secondary"
          onPress={() => locationController.selectPlace(savedLocation, savedLocation.label)}
        />
      )}
    </>
  );
}
