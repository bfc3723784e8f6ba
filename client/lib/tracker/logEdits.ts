import { createRecord } from '@/lib/collections';
import type { PrayerOnDate } from '@/lib/prayer/prayerKeys';
import { type DateRange, type IsoDate, listDates } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

import { getExcuseRange, getPrayerLog } from './prayerLogs';
import type { PrayerLog, TrackerData } from './TrackerData';

export interface EditTime {
  today: IsoDate;
  /** An ISO datetime. */
  updatedAt: string;
}

export function createEditTime(instant: Date, timezone: string): EditTime {
  return { today: getZonedDate(instant, timezone), updatedAt: instant.toISOString() };
}

function updateLogs(data: TrackerData, dates: IsoDate[], fields: Partial<PrayerLog>): TrackerData {
  const updatedLogs = createRecord(dates, (date) => ({ ...getPrayerLog(data, date), ...fields }));
  return { ...data, logs: { ...data.logs, ...updatedLogs } };
}

/** Writes an entry for each date of the excuse before endDate. */
export function endExcuse(data: TrackerData, endDate: IsoDate, updatedAt: string): TrackerData {
  if (data.excusedSince === null) return data;
  const excusedDates = listDates(getExcuseRange(data.excusedSince)).filter(
    (date) => date < endDate && !data.logs[date],
  );
  return { ...updateLogs(data, excusedDates, { updatedAt }), excusedSince: null };
}

/** A prayer on the first date of an excuse does not end it, since it can precede its start. */
export function setPrayerDone(
  data: TrackerData,
  { date, prayer }: PrayerOnDate,
  isDone: boolean,
  { updatedAt }: EditTime,
): TrackerData {
  const endsExcuse = isDone && data.excusedSince !== null && date > data.excusedSince;
  const baseData = endsExcuse ? endExcuse(data, date, updatedAt) : data;
  const done = { ...getPrayerLog(baseData, date).done, [prayer]: isDone };
  return updateLogs(baseData, [date], { done, updatedAt });
}

/** Has an effect only the first time for each target. */
export function applyPrayedAction(
  data: TrackerData,
  target: PrayerOnDate,
  time: EditTime,
): TrackerData {
  const { handledActions } = getPrayerLog(data, target.date);
  if (handledActions.includes(target.prayer)) return data;
  return updateLogs(setPrayerDone(data, target, true, time), [target.date], {
    handledActions: [...handledActions, target.prayer],
  });
}

/** A change of today starts or ends the excuse that continues. Dates after today are ignored. */
export function setDaysExcused(
  data: TrackerData,
  range: DateRange,
  isExcused: boolean,
  { today, updatedAt }: EditTime,
): TrackerData {
  const changedDates = listDates(range).filter(
    (date) => date <= today && getPrayerLog(data, date).isExcused !== isExcused,
  );
  const updatedData = updateLogs(data, changedDates, { isExcused, updatedAt });
  if (!changedDates.includes(today)) return updatedData;
  return { ...endExcuse(updatedData, today, updatedAt), excusedSince: isExcused ? today : null };
}
