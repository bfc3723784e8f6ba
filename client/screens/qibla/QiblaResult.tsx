import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { StatusMessage } from '@/components/StatusMessage';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalizer } from '@/i18n/localizerContext';
import { findQibla } from '@/lib/qibla/findQibla';
import { findSunGuide } from '@/lib/qibla/findSunGuide';
import type { QiblaLocation } from '@/lib/qibla/qiblaLocation';
import { MINUTE_MS } from '@/lib/time/durations';

import { CompassPanel } from './CompassPanel';
import { LocationItem } from './LocationItem';

interface Props {
  location: QiblaLocation;
}

export function QiblaResult({ location }: Props): ReactNode {
  const { t } = useLocalizer();
  const now = useCurrentTime(MINUTE_MS);
  const qibla = findQibla(location);
  const sunGuide = qibla && findSunGuide(location, qibla.bearingDegrees, now);
  return (
    <>
      {qibla ? (
        <CompassPanel coordinates={location} qibla={qibla} />
      ) : (
        <StatusMessage
          icon="cube-outline"
          title={t('qibla.atKaaba')}
          message={t('qibla.atKaabaMessage')}
        />
      )}
      <ListGroup>
        <LocationItem location={location} now={now} />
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
