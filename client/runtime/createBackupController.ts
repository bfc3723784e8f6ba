import { hasEnabledReminder } from '@/lib/reminders/reminderSettings';
import { createSharedTask } from '@/lib/tasks';
import { convertToWallTime } from '@/lib/time/timezone';
import type { LoadFileResult, SaveFileResult } from '@/services/FilePicker';
import { type Backup, formatBackup, parseBackup, type ParsedBackup } from '@/stores/backupFormat';
import { syncAllStores } from '@/stores/createStores';

import type { ReminderPermissionController } from './createReminderPermissionController';
import type { RuntimeDependencies } from './RuntimeDependencies';

type LoadBackupResult = ParsedBackup | Exclude<LoadFileResult, { status: 'loaded' }>;
type RestoreResult = { status: 'restored' | 'restoreFailed' };
type DeleteResult = { status: 'deleted' | 'deleteFailed' };
export type BackupResult = SaveFileResult | LoadBackupResult | RestoreResult | DeleteResult;

/** No method rejects. Concurrent calls share one file picker. */
export interface BackupController {
  saveBackup: () => Promise<SaveFileResult>;
  /** Validates the file that the member selects, and changes nothing. */
  loadBackup: () => Promise<LoadBackupResult>;
  /** Merges the log and replaces the settings. */
  restoreBackup: (backup: Backup) => Promise<RestoreResult>;
  deletePrayerLog: () => Promise<DeleteResult>;
}

const MAX_BACKUP_BYTES = 2_000_000;

export function createBackupController(
  { config, services: { clock, filePicker }, stores }: RuntimeDependencies,
  reminderPermission: ReminderPermissionController,
): BackupController {
  const { prayerLogs, preferences, reminderSettings, damagedCopies } = stores;
  const includedStores = [prayerLogs, preferences, reminderSettings];

  // iOS does not overwrite a file, so the name includes the time.
  function formatFileName(now: Date): string {
    const wallTime = new Date(convertToWallTime(now.getTime(), config.timezone)).toISOString();
    return `prayer-backup-${wallTime.replace(/\.\d+Z$/, '').replace(/[T:]/g, '-')}.json`;
  }

  async function saveBackup(): Promise<SaveFileResult> {
    await syncAllStores(stores);
    // An unreadable store holds only its default data.
    if (!includedStores.every((store) => store.getState().isLoaded)) {
      return { status: 'saveFailed' };
    }
    const now = clock.getNow();
    return filePicker.saveJsonFile(formatFileName(now), formatBackup(stores, now));
  }

  async function loadBackup(): Promise<LoadBackupResult> {
    const result = await filePicker.loadTextFile(MAX_BACKUP_BYTES);
    return result.status === 'loaded' ? parseBackup(stores, result.text) : result;
  }

  async function restoreBackup(backup: Backup): Promise<RestoreResult> {
    await Promise.all([
      prayerLogs.mergeBackup(backup.trackerData, backup.savedAt),
      preferences.updateData(({ permissionAsked }) => ({ ...backup.preferences, permissionAsked })),
      reminderSettings.updateData(() => backup.reminderSettings),
    ]);
    if (hasEnabledReminder(backup.reminderSettings)) await reminderPermission.requestPermission();
    const hasError = includedStores.some((store) => store.getState().error);
    return { status: hasError ? 'restoreFailed' : 'restored' };
  }

  async function deletePrayerLog(): Promise<DeleteResult> {
    await prayerLogs.deleteAllEntries();
    await damagedCopies.deleteCopies(prayerLogs.format.key);
    return { status: prayerLogs.getState().error ? 'deleteFailed' : 'deleted' };
  }

  return {
    saveBackup: createSharedTask(saveBackup),
    loadBackup: createSharedTask(loadBackup),
    restoreBackup,
    deletePrayerLog: () => deletePrayerLog().catch(() => ({ status: 'deleteFailed' })),
  };
}
