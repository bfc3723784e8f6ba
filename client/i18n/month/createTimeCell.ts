import type { Localizer } from '@/i18n/createLocalizer';
import type { IsoDate } from '@/lib/time/isoDate';
import { calculateDayOffset } from '@/lib/time/timezone';

import type { TimeCell } from './MonthRow';

export function createTimeCell(
  { formatCompactTime }: Localizer,
  rowDate: IsoDate,
  time: Date,
  timezone: string,
): TimeCell {
  return { text: formatCompactTime(time), dayOffset: calculateDayOffset(rowDate, time, timezone) };
}
