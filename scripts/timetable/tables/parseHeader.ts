import type { PrayerKey } from '@/lib/prayer/prayerKeys';

import { listWords } from '../cells/tokens';

// A name of several words is listed by the word that identifies it: "Lever du soleil" as Soleil.
const SPELLINGS = {
  date: 'Date Datum التاريخ Tarih',
  day: 'Day Tag Dan اليوم Gün Jour',
  month: 'Month Monat Mjesec الشهر Ay Mois',
  hijri: 'Hijri Islamic Hidschri Hidžretski الهجري Hicri Hégirienne',
  ramadan: 'Ramadan Ramadhan Ramazan رمضان',
  fajr: 'Fajr Fajir Fadschr الفجر',
  zora: 'Zora',
  imsak: 'Imsak الإمساك',
  subh: 'Subh Morgengebet الصبح Sobh',
  sabah: 'Sabah',
  sunrise: 'Sunrise Shuruq Shuruk Sonnenaufgang Sonne Schuruk Izlazak الشروق Güneş Chourouk Soleil',
  dhuhr: 'Dhuhr Duhr Zuhr Zohr Mittagsgebet Podne الظهر Öğle Dhohr Dohr',
  asr: 'Asr Asar Assr Nachmittagsgebet Ikindija العصر İkindi',
  maghrib: 'Maghrib Magrib Abendgebet Akšam المغرب Maghreb',
  isha: 'Isha Ishaa Ischa Nachtgebet Jacija العشاء Yatsı Icha',
  juma: 'Juma Jumma Jummah Jumuah Jumuha Freitagsgebet Džuma الجمعة Cuma Joumoua',
  iqama: 'Iqama Iqamah Iqamat Jamah Jamaah Jamat Jamaat Ikamet إقامة الإقامة Kamet',
};

type HeaderTerm = keyof typeof SPELLINGS;

interface TimeName {
  term: HeaderTerm;
  time: PrayerKey | 'juma';
  /** Of several columns for one time, those with the lowest rank qualify. */
  rank: number;
}

export interface Header {
  text: string;
  /** The normalized words of text, without the iqama marker. */
  words: string[];
  terms: Set<HeaderTerm>;
  /** Absent if text names no time. */
  name?: TimeName;
}

export const PRIMARY_RANK = 1;

// Of several names in one header, the first in this list counts.
const TIME_NAMES: TimeName[] = [
  { term: 'fajr', time: 'fajr', rank: 1 },
  { term: 'zora', time: 'fajr', rank: 1 },
  { term: 'imsak', time: 'fajr', rank: 2 },
  { term: 'subh', time: 'fajr', rank: 3 },
  { term: 'sabah', time: 'fajr', rank: 3 },
  { term: 'sunrise', time: 'sunrise', rank: 1 },
  { term: 'dhuhr', time: 'dhuhr', rank: 1 },
  { term: 'asr', time: 'asr', rank: 1 },
  { term: 'maghrib', time: 'maghrib', rank: 1 },
  { term: 'isha', time: 'isha', rank: 1 },
  { term: 'juma', time: 'juma', rank: 1 },
];

const TERMS_BY_WORD = new Map(
  Object.entries(SPELLINGS).flatMap(([term, spellings]) =>
    listWords(spellings).map((word) => [word, term as HeaderTerm]),
  ),
);

const CAMEL_CASE_BOUNDARY_PATTERN = /(?<=\p{Ll})(?=\p{Lu})/gu;
// An apostrophe is part of the word in "Jumu'ah", but ends the French article in "l'Icha".
const APOSTROPHE_PATTERN = /(?:\b[dl])?['‘’`´]/gi;

export function parseHeader(text: string): Header {
  const words = listWords(
    text.replace(CAMEL_CASE_BOUNDARY_PATTERN, ' ').replace(APOSTROPHE_PATTERN, ''),
  );
  const terms = new Set(words.flatMap((word) => TERMS_BY_WORD.get(word) ?? []));
  return {
    text,
    words: words.filter((word) => TERMS_BY_WORD.get(word) !== 'iqama'),
    terms,
    name: TIME_NAMES.find(({ term }) => terms.has(term)),
  };
}
