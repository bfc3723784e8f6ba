import { type ReactNode, useState } from 'react';

import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

import { BackupSheet, type BackupStep } from './BackupSheet';

export function BackupGroup(): ReactNode {
  const { backupController } = useRuntime();
  const { t } = useLocalizer();
  const [step, setStep] = useState<BackupStep>({ status: 'cancelled' });
  return (
    <>
      <ListGroup title={t('backup.section')}>
        <LinkItem
          icon="download-outline"
          label={t('backup.save')}
          subtitle={t('backup.saveHint')}
          onPress={() => setStep({ status: 'confirmSave' })}
        />
        <LinkItem
          icon="push-outline"
          label={t('backup.restore')}
          subtitle={t('backup.restoreHint')}
          onPress={() => backupController.loadBackup().then(setStep)}
        />
        <LinkItem
          icon="trash-outline"
          label={t('backup.delete')}
          onPress={() => setStep({ status: 'confirmDelete' })}
        />
      </ListGroup>
      <BackupSheet step={step} onStepChange={setStep} />
    </>
  );
}
