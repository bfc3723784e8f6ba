import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { StatusMessage } from '@/components/StatusMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { findQibla } from '@/lib/qibla/findQibla';
import { findSunGuide } from '@/lib/qibla/findSunGuide';
import { isDistant } from '@/lib/travel/position';
import type { QiblaLocation } from '@/lib/travel/QiblaLocation';

import { CompassPanel } from './CompassPanel';
import { LocationItem } from './LocationItem';

interface Props {
  location: QiblaLocation;
  now: Date;
}

export function QiblaResult({ location, now }: Props): ReactNode {
  const navigation = useNavigation();
  const { config } = useRuntime();
  const { t } = useLocalizer();
  const qibla = findQibla(location);
  const sunGuide = qibla && findSunGuide(location, qibla.bearingDegrees, now);
  return (
    <>
      {qibla ? (
        // The key discards the hint for the previous location.
        <CompassPanel key={qibla.bearingDegrees} coordinates={location} qibla={qibla} />
      ) : (
        <StatusMessage
          icon="cube-outline"
          title={t('qibla.atKaaba')}
          message={t('qibla.atKaabaMessage')}
        />
      )}
      <ListGroup>
        <LocationItem location={location} now={now} />
        {isDistant(location, config) && (
          <LinkItem
            icon="time-outline"
            label={t('travel.title')}
            onPress={() => navigation.navigate('LocalTimes')}
          />
        )}
        {sunGuide && (
          <ListItem
            icon="sunny-outline"
            label={t(`qibla.sun.${sunGuide.side}`, { degrees: sunGuide.degrees })}
          />
        )}
      </ListGroup>
    </>
  );
}
