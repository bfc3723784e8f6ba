import type { MosqueConfig } from '@/lib/config/parseMosqueConfig';
import { parseClockTime } from '@/lib/time/clockTime';
import { addDays, isFridayDate, type IsoDate } from '@/lib/time/isoDate';
import { createZonedInstant, getDstOffsetMinutes } from '@/lib/time/timezone';

import type { PrayerOccurrence } from './prayerPeriod';

export interface Congregation {
  kind: 'iqama' | 'juma';
  /** In chronological order. */
  times: Date[];
}

/** Returns date itself if it is a Friday. */
export function getNextFriday(date: IsoDate): IsoDate {
  return isFridayDate(date) ? date : getNextFriday(addDays(date, 1));
}

/** Returns the start of each sitting on friday, in the order of the config. */
export function listJumaTimes(config: MosqueConfig, friday: IsoDate): Date[] {
  const isDst = getDstOffsetMinutes(friday, config.timezone) > 0;
  const sittings = [
    { time: config.jumaTime, dstTime: config.jumaTimeDst },
    ...config.additionalJumaTimes,
  ];
  return sittings.map(({ time, dstTime }) =>
    createZonedInstant(friday, parseClockTime(isDst && dstTime ? dstTime : time), config.timezone),
  );
}

/** Returns when the mosque prays together. On a Friday the Juma times replace Dhuhr's iqama. */
export function findCongregation(
  config: MosqueConfig,
  { prayer, date, iqamaTime }: PrayerOccurrence,
): Congregation | null {
  if (prayer === 'dhuhr' && isFridayDate(date)) {
    return {
      kind: 'juma',
      times: listJumaTimes(config, date).sort((left, right) => left.getTime() - right.getTime()),
    };
  }
  return iqamaTime ? { kind: 'iqama', times: [iqamaTime] } : null;
}
