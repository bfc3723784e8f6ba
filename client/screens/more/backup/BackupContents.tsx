import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListItem } from '@/components/ListItem';
import { useRuntime } from '@/hooks/useRuntime';
import { joinRange } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { LANGUAGE_NAMES } from '@/lib/languages';
import { listEnabledSubjects } from '@/lib/reminders/reminderSettings';
import { createEditTime } from '@/lib/tracker/logEdits';
import { expandExcuse } from '@/lib/tracker/mergeLogs';
import { listLoggedDates } from '@/lib/tracker/prayerLogs';
import type { Backup } from '@/stores/backupFormat';

interface Props {
  backup: Backup;
}

export function BackupContents({ backup }: Props): ReactNode {
  const { timezone } = useRuntime().config;
  const { t, formatDate, joinCaption } = useLocalizer();
  const saveTime = createEditTime(backup.savedAt, timezone);
  const dates = listLoggedDates(expandExcuse(backup.trackerData, saveTime));
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const reminderNames = listEnabledSubjects(backup.reminderSettings).map((subject) =>
    t(`prayers.${subject}`),
  );

  return (
    <View>
      <AppText variant="label" isCentered>
        {t('backup.savedOn', { date: formatDate(saveTime.today, 'longDate') })}
      </AppText>
      {firstDate && lastDate ? (
        <ListItem
          icon="checkmark-done-outline"
          label={t('backup.logDays', { days: t('tracker.days', { count: dates.length }) })}
          subtitle={joinRange(formatDate(firstDate, 'longDate'), formatDate(lastDate, 'longDate'))}
        />
      ) : (
        <ListItem icon="checkmark-done-outline" label={t('tracker.emptyTitle')} />
      )}
      <ListItem
        icon="notifications-outline"
        label={t('reminders.title')}
        subtitle={joinCaption(reminderNames) || t('backup.noReminders')}
      />
      <ListItem
        icon="language-outline"
        label={t('settings.title')}
        subtitle={joinCaption([
          LANGUAGE_NAMES[backup.preferences.language],
          t(`settings.themes.${backup.preferences.theme}`),
          backup.preferences.clock24 && t('settings.clock24'),
        ])}
      />
    </View>
  );
}
