import type { Localizer } from '@/i18n/createLocalizer';
import { DAY_MS } from '@/lib/time/durations';
import { convertToEpochDay, type IsoDate } from '@/lib/time/isoDate';
import { convertToWallTime } from '@/lib/time/timezone';

import type { TimeCell } from './MonthRow';

export function createTimeCell(
  { formatCompactTime }: Localizer,
  rowDate: IsoDate,
  time: Date,
  timezone: string,
): TimeCell {
  const epochDay = Math.floor(convertToWallTime(time.getTime(), timezone) / DAY_MS);
  return { text: formatCompactTime(time), dayOffset: epochDay - convertToEpochDay(rowDate) };
}
