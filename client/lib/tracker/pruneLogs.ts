import { addLaunchDate, MAX_LAUNCH_DATES } from '@/lib/launchDates';
import type { IsoDate } from '@/lib/time/isoDate';

import { mergeLogs } from './mergeLogs';
import { getExcuseRange, getRecentRange, RETENTION_DAYS } from './prayerLogs';
import type { PrayerLogs, TrackerData } from './TrackerData';

function getFirstRetainedDate(today: IsoDate): IsoDate {
  return getRecentRange(today, RETENTION_DAYS).first;
}

/**
 * Moves the entries before the retention period to prunedLogs, and those within it back to logs.
 * An entry is deleted once it was before the period on each of the last MAX_LAUNCH_DATES dates.
 * Entries after today stay, since the clock may have been set back.
 */
export function pruneLogs(data: TrackerData, today: IsoDate): TrackerData {
  const launchDates = addLaunchDate(data.launchDates, today);
  const firstRetainedDate = getFirstRetainedDate(today);
  const firstDatesAtLaunch = launchDates.map(getFirstRetainedDate);

  function isExpired(date: IsoDate): boolean {
    return (
      launchDates.length === MAX_LAUNCH_DATES &&
      firstDatesAtLaunch.every((firstDate) => date < firstDate)
    );
  }

  const logs: PrayerLogs = {};
  const prunedLogs: PrayerLogs = {};
  for (const [date, log] of Object.entries(mergeLogs(data.prunedLogs, data.logs))) {
    if (date >= firstRetainedDate) logs[date] = log;
    else if (!isExpired(date)) prunedLogs[date] = log;
  }

  const isExcuseExpired = data.excusedSince && isExpired(getExcuseRange(data.excusedSince).last);
  return {
    launchDates,
    excusedSince: isExcuseExpired ? null : data.excusedSince,
    logs,
    prunedLogs,
  };
}
