import type { ReactNode } from 'react';

import { StatusMessage } from '@/components/StatusMessage';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

export function LocatingMessage(): ReactNode {
  const { locationController } = useRuntime();
  const { t } = useLocalizer();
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
