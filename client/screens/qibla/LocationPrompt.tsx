import type { ReactNode } from 'react';

import { StatusMessage } from '@/components/StatusMessage';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

interface Props {
  reason: 'noPosition' | 'nearMosque';
}

/** Says why there are no local times, and offers both ways to set a location. */
export function LocationPrompt({ reason }: Props): ReactNode {
  const { locationController } = useRuntime();
  const { t } = useLocalizer();
  return (
    <StatusMessage
      icon="location-outline"
      title={t(`travel.${reason}.title`)}
      message={t(`travel.${reason}.message`)}
    >
      <TextButton
        icon="locate-outline"
        label={t('location.update')}
        onPress={locationController.requestGpsLocation}
      />
      <TextButton
        label={t('location.enterManually')}
        appearance="secondary"
        onPress={locationController.startSearch}
      />
    </StatusMessage>
  );
}
