import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useRuntime } from '@/hooks/useRuntime';
import { useTravelState } from '@/hooks/useTravelState';
import { useLocalizer } from '@/i18n/localizerContext';
import {
  hasLeftSavedLocation,
  hasValidEnteredPlace,
  isSavedLocationReusable,
} from '@/lib/travel/travelState';

import { LocatingMessage } from './LocatingMessage';
import { LocationChooser } from './LocationChooser';
import { QiblaResult } from './QiblaResult';

export function QiblaFinderScreen(): ReactNode {
  const { locationController } = useRuntime();
  const { t } = useLocalizer();
  const activity = useStore(locationController.status, (status) => status.activity);
  const isActive = useIsScreenActive();
  const state = useTravelState();
  const hasMoved = hasLeftSavedLocation(state);
  const location = hasMoved ? null : state.savedLocation;

  // hasMoved is a dependency because the timezone can change while the screen is open.
  useEffect(() => {
    if (isActive) void locationController.refreshSavedLocation();
  }, [hasMoved, isActive, locationController]);

  function renderContent(): ReactNode {
    if (activity === 'searching') return <LocationChooser hasLocation={location !== null} />;
    const isExpiredFix = !isSavedLocationReusable(state) && !hasValidEnteredPlace(state);
    if (!location || (activity === 'locating' && isExpiredFix)) return <LocatingMessage />;
    return <QiblaResult location={location} now={state.now} />;
  }

  return (
    <ScreenFrame title={t('tabs.qibla')}>
      {/* The key resets the scroll position. */}
      <ScrollContent key={String(activity === 'searching')}>{renderContent()}</ScrollContent>
    </ScreenFrame>
  );
}
