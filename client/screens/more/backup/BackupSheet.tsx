import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLayoutDirection, useLocalizer } from '@/i18n/localizerContext';
import type { BackupResult } from '@/runtime/createBackupController';

import { BackupContents } from './BackupContents';

/** A question to the member, or the result of an action. "cancelled" shows no sheet. */
export type BackupStep = { status: 'confirmSave' | 'confirmDelete' } | BackupResult;

interface Props {
  step: BackupStep;
  onStepChange: (step: BackupStep) => void;
}

/** All steps share one sheet, because iOS cannot present a modal while another one closes. */
export function BackupSheet({ step, onStepChange }: Props): ReactNode {
  const { backupController, services } = useRuntime();
  const { t, textDirection } = useLocalizer();
  const needsRestart = useLayoutDirection() !== textDirection;
  const { status } = step;
  if (status === 'cancelled') return null;

  const closeSheet = (): void => onStepChange({ status: 'cancelled' });
  const isQuestion = status === 'confirmSave' || status === 'valid' || status === 'confirmDelete';

  return (
    <BottomSheet title={t(`backup.steps.${status}.title`)} onClose={closeSheet}>
      {step.status === 'valid' && <BackupContents backup={step.backup} />}
      <AppText color="secondaryText" isCentered>
        {t(`backup.steps.${status}.message`)}
      </AppText>
      {status === 'confirmSave' && (
        <TextButton
          label={t('backup.saveAction')}
          onPress={() => backupController.saveBackup().then(onStepChange)}
        />
      )}
      {step.status === 'valid' && (
        <TextButton
          label={t('backup.restoreAction')}
          onPress={() => backupController.restoreBackup(step.backup).then(onStepChange)}
        />
      )}
      {status === 'confirmDelete' && (
        <TextButton
          label={t('backup.deleteAction')}
          appearance="danger"
          onPress={() => backupController.deletePrayerLog().then(onStepChange)}
        />
      )}
      {status === 'restored' && needsRestart && (
        <>
          <AppText color="secondaryText" isCentered>
            {t('settings.restartMessage')}
          </AppText>
          <TextButton
            label={t('settings.restartNow')}
            onPress={() => services.deviceLocale.restartApp()}
          />
        </>
      )}
      <TextButton
        label={t(isQuestion ? 'common.cancel' : 'common.ok')}
        appearance="secondary"
        onPress={closeSheet}
      />
    </BottomSheet>
  );
}
