import { createRecord } from '@/lib/collections';
import { InputError } from '@/lib/InputError';
import type { AsrFactor } from '@/lib/prayer/altitudeCrossings';
import {
  OBLIGATORY_PRAYERS,
  type ObligatoryPrayer,
  PRAYER_KEYS,
  type PrayerKey,
} from '@/lib/prayer/prayerKeys';
import { listNormalizedWords } from '@/lib/text';

/** Column indices. */
export interface ColumnLayout {
  date: number;
  starts: Record<PrayerKey, number>;
  /** -1 where the table has no iqama column for the prayer. */
  iqamas: Record<ObligatoryPrayer, number>;
}

/** Of the columns that a header has, that with a name from the earliest group is used. */
type RankedNames = string[][];

const DATE_NAMES: RankedNames = [
  ['Date', 'd_date', 'Datum', 'التاريخ', 'Tarih', 'Miladi Tarih'],
  ['Day', 'Tag', 'Dan', 'اليوم', 'Gün', 'Jour'],
];

const PRAYER_NAMES: Record<PrayerKey, RankedNames> = {
  // Beside a Fajr or Zora column, Imsak is an earlier precaution and Sabah the later prayer.
  fajr: [
    ['Fajr', 'Fajir', 'Fadschr', 'Zora', 'الفجر'],
    ['Imsak', 'الإمساك'],
    ['Subh', 'Morgengebet', 'Sabah', 'الصبح', 'Sobh'],
  ],
  sunrise: [
    [
      'Sunrise',
      'Shuruq',
      'Shuruk',
      'Sonnenaufgang',
      'Sonne',
      'Schuruk',
      'Izlazak sunca',
      'Izlazak',
      'الشروق',
      'Güneş',
      'Chourouk',
      'Soleil',
      'Lever du soleil',
    ],
  ],
  dhuhr: [['Dhuhr', 'Duhr', 'Zuhr', 'Mittagsgebet', 'Podne', 'الظهر', 'Öğle', 'Dhohr', 'Dohr']],
  asr: [
    ['Asr', 'Assr', 'Nachmittagsgebet', 'Ikindija', 'العصر', 'İkindi'],
    ['asr_mithl_1', 'asr_mithl_2'],
  ],
  maghrib: [['Maghrib', 'Abendgebet', 'Akšam', 'المغرب', 'Maghreb']],
  isha: [['Isha', 'Ishaa', 'Ischa', 'Nachtgebet', 'Jacija', 'العشاء', 'Yatsı', 'Icha']],
};

const START_MARKERS = [
  '',
  'Begins',
  'Start',
  'Beginn',
  'Početak',
  'أذان',
  'Ezan',
  'Adhan',
  'Début',
];
const IQAMA_MARKERS = [
  'Iqama',
  'Iqamah',
  'Jamah',
  'Jamaah',
  'Jamaat',
  'Ikamet',
  'إقامة',
  'الإقامة',
  'Kamet',
];

function normalizeCell(text: string): string {
  return listNormalizedWords(text).join('');
}

/** Returns, for each rank, the normalised names with each marker before and after them. */
function createRankedKeys(rankedNames: RankedNames, markers: string[]): Set<string>[] {
  return rankedNames.map(
    (names) =>
      new Set(
        names
          .flatMap((name) => markers.flatMap((marker) => [marker + name, name + marker]))
          .map(normalizeCell),
      ),
  );
}

/** Returns the indices of the best-ranked matches. */
function listMatchingColumns(cellKeys: string[], rankedKeys: Set<string>[]): number[] {
  const bestKeys = rankedKeys.find((keys) => cellKeys.some((cellKey) => keys.has(cellKey)));
  return cellKeys.flatMap((cellKey, index) => (bestKeys?.has(cellKey) ? [index] : []));
}

/** The parser returns null unless cells name a date or day column and all six times. */
export function createHeaderParser(
  filePath: string,
  asrFactor: AsrFactor,
): (cells: string[]) => ColumnLayout | null {
  const names = { ...PRAYER_NAMES, asr: [[`asr_mithl_${asrFactor}`], ...PRAYER_NAMES.asr] };
  const dateKeys = createRankedKeys(DATE_NAMES, ['']);
  const startKeys = createRecord(PRAYER_KEYS, (prayer) =>
    createRankedKeys(names[prayer], START_MARKERS),
  );
  const iqamaKeys = createRecord(OBLIGATORY_PRAYERS, (prayer) =>
    createRankedKeys(names[prayer], IQAMA_MARKERS),
  );

  return (cells) => {
    const cellKeys = cells.map(normalizeCell);
    const isHeader = [dateKeys, ...Object.values(startKeys)].every(
      (rankedKeys) => listMatchingColumns(cellKeys, rankedKeys).length > 0,
    );
    if (!isHeader) return null;

    function findColumnIndex(rankedKeys: Set<string>[]): number {
      const [index = -1, otherIndex] = listMatchingColumns(cellKeys, rankedKeys);
      if (otherIndex === undefined) return index;
      throw new InputError(
        `${filePath}: columns ${index + 1} ("${cells[index]}") and ${otherIndex + 1} ("${cells[otherIndex]}") have the same meaning. Rename or remove one.`,
      );
    }

    return {
      date: findColumnIndex(dateKeys),
      starts: createRecord(PRAYER_KEYS, (prayer) => findColumnIndex(startKeys[prayer])),
      iqamas: createRecord(OBLIGATORY_PRAYERS, (prayer) => findColumnIndex(iqamaKeys[prayer])),
    };
  };
}
