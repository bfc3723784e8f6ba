import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusMessage } from '@/components/StatusMessage';
import { TextButton } from '@/components/TextButton';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

import { LocationChooser } from './LocationChooser';
import { QiblaResult } from './QiblaResult';

export function QiblaFinderScreen(): ReactNode {
  const { locationController } = useRuntime();
  const { t } = useLocalizer();
  const activity = useStore(locationController.status, (status) => status.activity);
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (isActive) void locationController.refreshExpiredLocation();
  }, [isActive, locationController]);

  return (
    <ScreenFrame title={t('tabs.qibla')}>
      {/* The key resets the scroll position. */}
      <ScrollContent key={activity}>
        <QiblaContent />
      </ScrollContent>
    </ScreenFrame>
  );
}

function QiblaContent(): ReactNode {
  const { locationController, stores } = useRuntime();
  const { t } = useLocalizer();
  const { activity, failure } = useStore(locationController.status);
  const location = useStore(stores.qiblaLocation, ({ data }) => data);

  if (activity === 'searching') {
    return <LocationChooser failure={failure} hasLocation={location !== null} />;
  }
  if (activity === 'idle' && location) return <QiblaResult location={location} />;
  return (
    <StatusMessage
      icon="spinner"
      title={t('location.locating')}
      message={t('location.staysOnPhone')}
    >
      <TextButton
        label={t('location.enterManually')}
        appearance="secondary"
        onPress={locationController.startSearch}
      />
    </StatusMessage>
  );
}
