import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { usePauseLink } from '@/hooks/usePauseLink';
import { useRuntime } from '@/hooks/useRuntime';
import { useTravelState } from '@/hooks/useTravelState';
import { useLocalizer } from '@/i18n/localizerContext';
import { isDistant } from '@/lib/travel/position';
import type { LocationStatus } from '@/runtime/createLocationController';

import { LocalTimesResult } from './LocalTimesResult';
import { LocatingMessage } from './LocatingMessage';
import { LocationChooser } from './LocationChooser';
import { LocationItem } from './LocationItem';
import { LocationPrompt } from './LocationPrompt';
import { useCurrentLocation } from './useCurrentLocation';

/** Opening this screen neither prompts nor starts the GPS. */
export function LocalTimesScreen(): ReactNode {
  const navigation = useNavigation();
  const { locationController } = useRuntime();
  const { t } = useLocalizer();
  const activity = useStore(locationController.status, (status) => status.activity);
  const pauseLink = usePauseLink();
  return (
    <ScreenFrame title={t('travel.title')} onBack={navigation.goBack}>
      {/* The key resets the scroll position. */}
      <ScrollContent key={String(activity === 'searching')}>
        {activity !== 'searching' && (
          <ListGroup>
            <LinkItem {...pauseLink} />
          </ListGroup>
        )}
        <LocalTimesContent activity={activity} />
      </ScrollContent>
    </ScreenFrame>
  );
}

function LocalTimesContent({ activity }: Pick<LocationStatus, 'activity'>): ReactNode {
  const { config } = useRuntime();
  const state = useTravelState();
  const location = useCurrentLocation(state);

  if (activity === 'searching') return <LocationChooser hasLocation={location !== null} />;
  if (!location) {
    return activity === 'locating' ? <LocatingMessage /> : <LocationPrompt reason="noPosition" />;
  }
  return (
    <>
      <ListGroup>
        <LocationItem location={location} now={state.now} />
      </ListGroup>
      {isDistant(location, config) ? (
        <LocalTimesResult coordinates={location} timezone={state.deviceTimezone} now={state.now} />
      ) : (
        <LocationPrompt reason="nearMosque" />
      )}
    </>
  );
}
