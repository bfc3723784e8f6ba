import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SwitchItem } from '@/components/SwitchItem';
import { useCanNotify } from '@/hooks/useCanNotify';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { createRange } from '@/lib/collections';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import {
  getJumaSittingIndex,
  JUMA_LEAD_MINUTES,
  LEAD_MINUTES,
} from '@/lib/reminders/reminderSettings';
import { getNextFriday } from '@/lib/time/isoDate';

import { ChoiceItem } from './ChoiceItem';
import { ReminderScheduleItem } from './ReminderScheduleItem';
import { useStoredSettings } from './useStoredSettings';

export function ReminderSettingsGroup(): ReactNode {
  const { config, reminders, services, stores } = useRuntime();
  const { t, formatTimeOfDay } = useLocalizer();
  const [settings, changeSettings] = useStoredSettings(stores.reminderSettings);
  const canNotify = useCanNotify();
  const { today } = usePrayerPeriod();
  const sittingLabels = getDayTimes(config, getNextFriday(today)).jumaSittings.map(({ time }) =>
    formatTimeOfDay(time),
  );

  function formatLeadTime(count: number): string {
    return count === 0 ? t('reminders.atStart') : t('reminders.minutesBefore', { count });
  }

  function setJumaEnabled(isEnabled: boolean): void {
    services.haptics.playLightImpact();
    void reminders.setJumaEnabled(isEnabled);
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
      <SwitchItem
        icon="people-outline"
        label={t('reminders.juma')}
        isOn={canNotify && settings.jumaEnabled === true}
        onChange={setJumaEnabled}
      />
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
    </ListGroup>
  );
}
