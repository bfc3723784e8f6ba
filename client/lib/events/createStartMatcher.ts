import { convertToDate, type FeedTime, getEpochMs, getMidnightMs } from './feedTime';

type StartMatcher = (occurrence: { start: FeedTime; startMs: number }) => boolean;

/**
 * Returns a test of whether one of references, such as the EXDATEs, names an occurrence's start.
 * It compares instants if both have a time, and dates otherwise. timezone is the mosque's.
 */
export function createStartMatcher(references: FeedTime[], timezone: string): StartMatcher {
  const instants = new Set<number>();
  const dates = new Set<number>();
  const datesOfInstants = new Set<number>();
  for (const reference of references) {
    if (reference.isDate) {
      dates.add(reference.wallTimeMs);
    } else {
      instants.add(getEpochMs(reference));
      datesOfInstants.add(convertToDate(reference, timezone).wallTimeMs);
    }
  }

  return ({ start, startMs }) =>
    dates.has(getMidnightMs(start.wallTimeMs)) ||
    (start.isDate ? datesOfInstants.has(start.wallTimeMs) : instants.has(startMs));
}
