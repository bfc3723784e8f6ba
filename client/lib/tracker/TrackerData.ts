import type { ObligatoryPrayer } from '@/lib/prayer/prayerKeys';
import type { IsoDate } from '@/lib/time/isoDate';

/** The entry of one date. */
export interface PrayerLog {
  done: Record<ObligatoryPrayer, boolean>;
  isExcused: boolean;
  /** The prayers whose "Prayed" action was handled; Android can deliver one again. */
  handledActions: ObligatoryPrayer[];
  /** An ISO datetime. */
  updatedAt: string;
}

export type PrayerLogs = Record<IsoDate, PrayerLog>;

export interface TrackerData {
  launchDates: IsoDate[];
  /** The first date of the excuse that has not ended. Its later dates get entries when it ends. */
  excusedSince: IsoDate | null;
  logs: PrayerLogs;
  /** The entries before the retention period, kept in case the clock is wrong. */
  prunedLogs: PrayerLogs;
}

export const EMPTY_TRACKER_DATA: TrackerData = {
  launchDates: [],
  excusedSince: null,
  logs: {},
  prunedLogs: {},
};
