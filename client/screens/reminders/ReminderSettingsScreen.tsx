import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChoiceItem } from '@/components/ChoiceItem';
import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { SwitchItem } from '@/components/SwitchItem';
import { usePauseLink } from '@/hooks/usePauseLink';
import { useReminderNotice } from '@/hooks/useReminderNotice';
import { useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredSettings } from '@/hooks/useStoredSettings';
import { useLocalizer } from '@/i18n/localizerContext';
import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import { SUHUR_LEAD_MINUTES } from '@/lib/reminders/reminderSettings';

import { TestReminderItem } from './TestReminderItem';

export function ReminderSettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const [settings, changeSettings] = useStoredSettings(useRuntime().stores.reminderSettings);
  const suhurSwitch = useReminderSwitch('suhur');
  const pauseLink = usePauseLink();
  const notice = useReminderNotice();
  return (
    <ScreenFrame title={t('reminders.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <ListGroup title={t('reminders.suhur.group')}>
          <SwitchItem
            icon="restaurant-outline"
            label={t('reminders.suhur.label')}
            subtitle={t('reminders.suhur.hint')}
            {...suhurSwitch}
          />
          <ChoiceItem
            icon="alarm-outline"
            label={t('reminders.suhur.leadTime')}
            values={SUHUR_LEAD_MINUTES}
            selectedValue={settings.suhurLeadMinutes}
            formatValue={(minutes) => t('reminders.suhur.beforeFajr', { minutes })}
            onSelect={(suhurLeadMinutes) => changeSettings({ suhurLeadMinutes })}
          />
        </ListGroup>
        <ListGroup title={t('reminders.deliveryGroup')}>
          <LinkItem {...pauseLink} />
          <TestReminderItem />
        </ListGroup>
        <ListGroup title={t('reminders.prayerChannel')}>
          {PRAYER_KEYS.map((prayer) => (
            <PrayerSwitch key={prayer} prayer={prayer} />
          ))}
        </ListGroup>
      </ScrollContent>
      <PinnedNotice notice={notice} />
    </ScreenFrame>
  );
}

function PrayerSwitch({ prayer }: { prayer: PrayerKey }): ReactNode {
  const { t } = useLocalizer();
  const reminderSwitch = useReminderSwitch(prayer);
  return <SwitchItem label={t(`prayers.${prayer}`)} {...reminderSwitch} />;
}
