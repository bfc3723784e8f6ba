import type { Localizer } from '@/i18n/createLocalizer';
import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';

import type { MonthRow } from './MonthRow';

export interface StartColumn {
  prayer: PrayerKey;
  name: string;
  /** name, shortened to the width of a column. */
  heading: string;
  /** "Suhur ends" or "Iftar". It is null unless a row is in Ramadan. */
  fastingHeading: string | null;
}

export function listStartColumns({ t }: Localizer, rows: MonthRow[]): StartColumn[] {
  return PRAYER_KEYS.map((prayer) => {
    const name = t(`prayers.${prayer}`);
    const [fastingLabel] = rows.flatMap(({ starts }) => starts[prayer].fastingLabel ?? []);
    return {
      prayer,
      name,
      heading: prayer === 'sunrise' ? t('month.sunriseColumn') : name,
      fastingHeading: fastingLabel ? t(`fasting.${fastingLabel}`) : null,
    };
  });
}
