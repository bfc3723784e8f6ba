import type { IsoDate } from '@/lib/time/isoDate';

import type { CongregationRule } from './CongregationRule';
import type { PrayerKey } from './prayerKeys';

/** The six times of one date. */
export interface StartTimes {
  date: IsoDate;
  /** An Isha after midnight belongs to this record although its instant is on the next date. */
  times: Record<PrayerKey, Date>;
  source: 'timetable' | 'repeated' | 'calculated';
  /** The year of the timetable day that is repeated. It is set only if source is "repeated". */
  repeatedYear?: number;
}

/** An iqama or a Juma sitting. */
export interface CongregationTime {
  time: Date;
  /** The result of rule. It is before time if an iqama was moved to the prayer's start. */
  ruleTime: Date;
  rule: CongregationRule;
  /** The path of rule in mosque.json, or null if rule is a cell of the timetable. */
  field: string | null;
}

export interface DayTimes extends StartTimes {
  iqamas: Partial<Record<PrayerKey, CongregationTime>>;
  /** In the order of the config or of the timetable's cell. It is empty except on a Friday. */
  jumaSittings: CongregationTime[];
}
