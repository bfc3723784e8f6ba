import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChoiceItem } from '@/components/ChoiceItem';
import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { SwitchItem } from '@/components/SwitchItem';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredSettings } from '@/hooks/useStoredSettings';
import { useLocalizer } from '@/i18n/localizerContext';
import { createRange } from '@/lib/collections';
import { listUpcomingSittings } from '@/lib/prayer/listUpcomingSittings';
import {
  getJumaSittingIndex,
  JUMA_LEAD_MINUTES,
  LEAD_MINUTES,
} from '@/lib/reminders/reminderSettings';
import { MINUTE_MS } from '@/lib/time/durations';

import { ReminderScheduleItem } from './ReminderScheduleItem';

export function ReminderSettingsGroup(): ReactNode {
  const navigation = useNavigation();
  const { config, stores } = useRuntime();
  const { t, formatTimeOfDay } = useLocalizer();
  const [settings, changeSettings] = useStoredSettings(stores.reminderSettings);
  const jumaSwitch = useReminderSwitch('juma');
  const now = useCurrentTime(MINUTE_MS);
  const sittingLabels = listUpcomingSittings(config, now).map(({ time }) => formatTimeOfDay(time));

  function formatLeadTime(count: number): string {
    return count === 0 ? t('reminders.atStart') : t('reminders.minutesBefore', { count });
  }

  return (
    <ListGroup title={t('reminders.title')}>
      <ReminderScheduleItem />
      <ChoiceItem
        icon="hourglass-outline"
        label={t('reminders.leadTime')}
        values={LEAD_MINUTES}
        selectedValue={settings.leadMinutes}
        formatValue={formatLeadTime}
        onSelect={(leadMinutes) => changeSettings({ leadMinutes })}
      />
      <SwitchItem icon="people-outline" label={t('reminders.juma')} {...jumaSwitch} />
      <ChoiceItem
        icon="alarm-outline"
        label={t('reminders.jumaLeadTime')}
        values={JUMA_LEAD_MINUTES}
        selectedValue={settings.jumaLeadMinutes}
        formatValue={formatLeadTime}
        onSelect={(jumaLeadMinutes) => changeSettings({ jumaLeadMinutes })}
      />
      {sittingLabels.length > 1 && (
        <ChoiceItem
          icon="list-outline"
          label={t('reminders.jumaSitting')}
          values={createRange(sittingLabels.length)}
          selectedValue={getJumaSittingIndex(settings, sittingLabels.length)}
          formatValue={(sittingIndex) => sittingLabels[sittingIndex] ?? ''}
          onSelect={(jumaSittingIndex) => changeSettings({ jumaSittingIndex })}
        />
      )}
      <LinkItem
        icon="options-outline"
        label={t('reminders.moreSettings')}
        subtitle={t('reminders.moreSettingsHint')}
        onPress={() => navigation.navigate('ReminderSettings')}
      />
    </ListGroup>
  );
}
