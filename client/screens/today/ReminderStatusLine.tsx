import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Notice } from '@/components/Notice';
import { NoticeLine } from '@/components/NoticeLine';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useReminderPause } from '@/hooks/useReminderPause';
import { useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredSettings } from '@/hooks/useStoredSettings';
import { useLocalizer } from '@/i18n/localizerContext';
import { getUpcomingRamadan } from '@/lib/hijri/getUpcomingRamadan';
import { DAYS_PER_WEEK } from '@/lib/time/durations';
import { countDaysBetween, type IsoDate } from '@/lib/time/isoDate';

interface Props {
  today: IsoDate;
}

function usePauseNotice(): Notice | null {
  const { t, formatDate } = useLocalizer();
  const { resumeDate, setResumeDate } = useReminderPause();
  if (!resumeDate) return null;
  return {
    title: t('reminders.pause.active'),
    message: t('reminders.pause.resumesOn', { date: formatDate(resumeDate, 'shortDate') }),
    action: { label: t('reminders.pause.end'), onPress: () => setResumeDate(null) },
  };
}

/** The offer is shown from a week before Ramadan until the member answers it. */
function useSuhurOffer(today: IsoDate): Notice | null {
  const { stores } = useRuntime();
  const { t } = useLocalizer();
  const { suhurEnabled, suhurLeadMinutes } = useStore(stores.reminderSettings, ({ data }) => data);
  const [{ suhurOfferYear }, changeState] = useStoredSettings(stores.reminderState);
  const suhurSwitch = useReminderSwitch('suhur');
  const ramadan = getUpcomingRamadan(useHijriCalendar(), today);
  const isDue = countDaysBetween(today, ramadan.first) <= DAYS_PER_WEEK;
  if (!isDue || suhurEnabled || suhurOfferYear === ramadan.year) return null;

  const closeOffer = (): void => changeState({ suhurOfferYear: ramadan.year });

  function acceptOffer(): void {
    closeOffer();
    suhurSwitch.onChange(true);
  }

  return {
    title: t('reminders.suhur.offer'),
    message: t('reminders.suhur.beforeFajr', { minutes: suhurLeadMinutes }),
    action: { label: t('reminders.suhur.accept'), onPress: acceptOffer },
    onDismiss: closeOffer,
  };
}

/** Shows the pause of the reminders, or else the offer of the Suhur reminder. */
export function ReminderStatusLine({ today }: Props): ReactNode {
  const pauseNotice = usePauseNotice();
  const suhurOffer = useSuhurOffer(today);
  const notice = pauseNotice ?? suhurOffer;
  return notice && <NoticeLine {...notice} />;
}
