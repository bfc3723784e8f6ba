import type { MonthStartOverrides } from '@/lib/hijri/monthStarts';
import type { DateRange } from '@/lib/time/isoDate';

import type { AsrFactor } from './altitudeCrossings';
import type { CalculationMethod, TwilightAngles } from './calculationMethods';
import type { CongregationRule } from './CongregationRule';
import type { ObligatoryPrayer, PrayerKey } from './prayerKeys';
import type { ZonedCoordinates } from './solarDay';
import type { Timetable } from './timetable';

/** The inputs of the astronomical calculation. */
export interface CalculationConfig extends ZonedCoordinates, TwilightAngles {
  calcMethod: CalculationMethod;
  asrFactor: AsrFactor;
  highLatitudeRule: 'whenUnreachable' | 'always';
  /** Minutes. */
  offsets: Record<PrayerKey, number>;
}

/** The part of the mosque's configuration that determines its times. */
export interface PrayerConfig extends CalculationConfig {
  timetable: Timetable;
  timetableRange: DateRange | null;
  monthStartOverrides: MonthStartOverrides;
  iqamaRules: Partial<Record<ObligatoryPrayer, CongregationRule>>;
  ramadanIqamaRules: Partial<Record<ObligatoryPrayer, CongregationRule>>;
  /** One rule per sitting: jumaTime, then additionalJumaTimes. */
  jumaRules: CongregationRule[];
}
