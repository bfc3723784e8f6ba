import type { DayTimes } from './DayTimes';
import type { PrayerKey } from './prayerKeys';

export interface Congregation {
  kind: 'iqama' | 'juma';
  /** In chronological order. */
  times: Date[];
}

/** Returns the sittings in chronological order. */
export function listJumaTimes({ jumaSittings }: DayTimes): Date[] {
  return jumaSittings
    .map(({ time }) => time)
    .sort((left, right) => left.getTime() - right.getTime());
}

/** Returns when the mosque prays together. On a Friday the Juma times replace Dhuhr's iqama. */
export function findCongregation(day: DayTimes, prayer: PrayerKey): Congregation | null {
  if (prayer === 'dhuhr' && day.jumaSittings.length > 0) {
    return { kind: 'juma', times: listJumaTimes(day) };
  }
  const iqama = day.iqamas[prayer];
  return iqama ? { kind: 'iqama', times: [iqama.time] } : null;
}

/** times must be in chronological order. */
export function findNextTime(times: Date[], now: Date): Date | undefined {
  return times.find((time) => time > now);
}
