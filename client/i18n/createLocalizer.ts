import type { TFunction } from 'i18next';

import type { HijriDate } from '@/lib/hijri/ummAlQura';
import { type Direction, getLanguageDirection, type Language } from '@/lib/languages';
import type { Congregation } from '@/lib/prayer/congregation';
import { padNumber } from '@/lib/text';
import { formatClockTime, NOON_MINUTE } from '@/lib/time/clockTime';
import { getWeekdayIndex, type IsoDate, parseIsoDate } from '@/lib/time/isoDate';
import { getZonedDate, getZonedMinuteOfDay } from '@/lib/time/timezone';

import { createTranslator } from './createTranslator';
import type { TextPart } from './joinText';
import { createNumberFormats, type NumberFormats } from './numberFormats';

export interface LocalizerOptions {
  language: Language;
  clock24: boolean;
  /** The mosque's timezone, in which every instant is shown. */
  timezone: string;
  appName: string;
}

export interface Localizer extends NumberFormats {
  t: TFunction;
  language: Language;
  textDirection: Direction;
  formatTimeOfDay: (instant: Date) => string;
  /** Like formatTimeOfDay, without AM or PM. */
  formatCompactTime: (instant: Date) => string;
  /** Joins several times, such as the Juma sittings. */
  formatTimeList: (instants: Date[]) => string;
  formatCongregation: (congregation: Congregation) => string;
  /** dayOffset is the days from today, negative in the past. */
  formatDayOffset: (dayOffset: number) => string;
  formatDateAndTime: (instant: Date) => string;
  formatDate: (date: IsoDate, style: 'longDate' | 'shortDate' | 'monthAndYear') => string;
  formatHijriDate: (
    hijriDate: HijriDate,
    style?: 'hijriDate' | 'dayAndMonth' | 'monthAndYear',
  ) => string;
  /** Joins the parts that are present into one visible line. */
  joinCaption: (parts: TextPart[]) => string;
  /** Keeps the order of text in another script, such as a phone number in an Arabic sentence. */
  isolateText: (text: string) => string;
}

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function createLocalizer({
  language,
  clock24,
  timezone,
  appName,
}: LocalizerOptions): Localizer {
  const t = createTranslator(language, appName);
  const numberFormats = createNumberFormats(language);
  const textDirection = getLanguageDirection(language);
  const monthNames = t('calendar.months', { returnObjects: true });
  const hijriMonthNames = t('calendar.hijriMonths', { returnObjects: true });
  const weekdayNames = t('calendar.weekdays', { returnObjects: true });

  const formatCompactTime: Localizer['formatCompactTime'] = (instant) => {
    const minuteOfDay = getZonedMinuteOfDay(instant, timezone);
    const hour12 = Math.floor(minuteOfDay / 60) % 12 || 12;
    return numberFormats.formatDigits(
      clock24 ? formatClockTime(minuteOfDay) : `${hour12}:${padNumber(minuteOfDay % 60)}`,
    );
  };

  const formatTimeOfDay: Localizer['formatTimeOfDay'] = (instant) => {
    if (clock24) return formatCompactTime(instant);
    const isBeforeNoon = getZonedMinuteOfDay(instant, timezone) < NOON_MINUTE;
    return `${formatCompactTime(instant)} ${t(isBeforeNoon ? 'calendar.beforeNoon' : 'calendar.afterNoon')}`;
  };

  // In Arabic a slash resembles the digit one.
  const formatTimeList: Localizer['formatTimeList'] = (instants) =>
    instants.map(formatTimeOfDay).join(language === 'ar' ? ' و ' : ' / ');

  const formatDayOffset: Localizer['formatDayOffset'] = (dayOffset) => {
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    if (dayOffset === -1) return t('common.yesterday');
    return t(dayOffset > 0 ? 'calendar.inDays' : 'calendar.daysAgo', {
      count: Math.abs(dayOffset),
    });
  };

  const formatDate: Localizer['formatDate'] = (date, style) => {
    const { year, month, day } = parseIsoDate(date);
    const weekday = weekdayNames[getWeekdayIndex(date)];
    return t(`calendar.${style}`, { year, month: monthNames[month - 1], day, weekday });
  };

  return {
    ...numberFormats,
    t,
    language,
    textDirection,
    formatCompactTime,
    formatTimeOfDay,
    formatDate,
    formatTimeList,
    formatCongregation: ({ kind, times }) =>
      t(`today.congregationAt.${kind}`, { times: formatTimeList(times) }),
    formatDayOffset,
    formatDateAndTime: (instant) =>
      t('calendar.dateAndTime', {
        date: formatDate(getZonedDate(instant, timezone), 'shortDate'),
        time: formatTimeOfDay(instant),
      }),
    formatHijriDate: ({ year, month, day }, style = 'hijriDate') =>
      t(`calendar.${style}`, { year, month: hijriMonthNames[month - 1], day }),
    // In Arabic a middle dot resembles the digit zero, and a vertical bar the digit one.
    joinCaption: (parts) => parts.filter(Boolean).join(language === 'ar' ? ' — ' : ' · '),
    isolateText: (text) =>
      textDirection === 'rtl' ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text,
  };
}
