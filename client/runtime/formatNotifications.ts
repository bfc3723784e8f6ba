import type { Localizer } from '@/i18n/createLocalizer';
import type { TextPart } from '@/i18n/joinText';
import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';
import { findCongregation } from '@/lib/prayer/congregation';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { findFastingLabel } from '@/lib/prayer/findFastingLabel';
import type { PrayerKey } from '@/lib/prayer/prayerKeys';
import type { LimitedReminder } from '@/lib/reminders/limitReminders';
import type { PlannedNotification } from '@/services/ReminderScheduler';

interface TextOptions {
  mosqueName: string;
  calendar: HijriCalendar;
  localizer: Localizer;
}

function listPrayerDetails(
  day: DayTimes,
  prayer: PrayerKey,
  { calendar, localizer }: TextOptions,
): TextPart[] {
  const { t, formatCongregation, formatTimeOfDay } = localizer;
  const label = prayer === 'sunrise' ? 'fajrEnds' : findFastingLabel(calendar, day.date, prayer);
  const congregation = findCongregation(day, prayer);
  return [
    label && t(`reminders.body.${label}`, { time: formatTimeOfDay(day.times[prayer]) }),
    congregation && formatCongregation(congregation),
  ];
}

export function formatNotifications(
  reminders: LimitedReminder[],
  options: TextOptions,
): PlannedNotification[] {
  const { t, formatTimeOfDay, isolateText, joinCaption } = options.localizer;
  const prayerNames = t('prayers', { returnObjects: true });
  const renewalText = t('reminders.keepComing');

  return reminders.map(
    ({ notificationId, subject, day, time, fireAt, prayedTarget, needsRenewal }) => {
      const prayer = subject === 'suhur' ? 'fajr' : subject;
      const details = prayer === 'juma' ? [] : listPrayerDetails(day, prayer, options);
      const body = joinCaption([...details, isolateText(options.mosqueName)]);
      return {
        notificationId,
        subject,
        time,
        fireAt,
        prayedTarget,
        title: t('reminders.notificationTitle', {
          prayer: prayerNames[prayer],
          time: formatTimeOfDay(time),
        }),
        body: needsRenewal ? `${body}\n${renewalText}` : body,
      };
    },
  );
}
