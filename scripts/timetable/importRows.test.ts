import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { importRows } from './importRows';
import { parseTableFile } from './parseTableFile';

const NAMES = 'Fajr,Sunrise,Dhuhr,Asr,Maghrib,Isha';
const HEADER = `Date,${NAMES}`;
const JANUARY_TIMES = '06:20,08:10,12:20,14:20,16:20,18:00';
const JANUARY_ROW = `2027-01-07,${JANUARY_TIMES}`;
const STANDARD_TIME_ROW = '2027-06-01,02:30,03:45,12:10,16:30,20:25,22:00';

function importText(content, { filePath = 'table.csv', asrFactor = 1, ...options } = {}) {
  return importRows(
    parseTableFile(filePath, Buffer.from(content), asrFactor),
    createTestConfig(),
    options,
  );
}

test.each([
  [
    'semicolons, CRLF and a byte order mark',
    `\ufeff${HEADER}\r\n${JANUARY_ROW}\r\n`.replaceAll(',', ';'),
  ],
  ['tabs', `${HEADER}\n${JANUARY_ROW}`.replaceAll(',', '\t')],
  [
    'a title, empty rows and a footer',
    `Our "new" table, 2027\n\n${HEADER}\n,,,,,,\n${JANUARY_ROW}\n2027-01-08,,,,,,\nPrinted in 2026`,
  ],
  [
    'a repeated header and an identical row',
    `${HEADER}\n${JANUARY_ROW}\n${HEADER}\n${JANUARY_ROW}`,
  ],
  ['a quoted date with a weekday', `${HEADER}\n"Donnerstag, 7. Januar 2027",${JANUARY_TIMES}`],
  ['12-hour times without AM or PM', `${HEADER}\n7.1.2027,6:20,8.10,12:20:00,2:20,4:20,6:00`],
  [
    'Turkish capitals and a Hijri column',
    `HİCRİ TARİH,TARİH,İMSAK,GÜNEŞ,ÖĞLE,İKİNDİ,AKŞAM,YATSI\n29.07.1448,${JANUARY_ROW}`,
  ],
  [
    'Arabic names and digits',
    'التاريخ,الفجر,الشروق,الظهر,العصر,المغرب,العشاء\n٧ يناير ٢٠٢٧,٦:٢٠,٨:١٠,١٢:٢٠,٢:٢٠,٤:٢٠,٦:٠٠',
  ],
  [
    'Sabah beside Zora, and a weekday column',
    `Sabah,Dan,Datum,Zora,Izlazak sunca,Podne,Ikindija,Akšam,Jacija\n07:30,čet,${JANUARY_ROW}`,
  ],
  [
    'names that contain one another',
    'Nachmittagsgebet,Mittagsgebet,Datum,Fajr-Beginn,Sonne,Abendgebet,Nachtgebet\n14:20,12:20,7.1.2027,6:20,8:10,16:20,18:00',
  ],
])('a file with %s gives the result of a clean one', (_, content) => {
  expect(importText(content)).toEqual({ '2027-01-07': TIMETABLE_DAY });
});

test('asrFactor selects between two Asr columns', () => {
  const content = `${HEADER.replace('Asr', 'asr_mithl_1')},asr_mithl_2\n${JANUARY_ROW},14:45`;

  expect(importText(content, { asrFactor: 2 })['2027-01-07'].asr).toBe('14:45');
});

test('iqama columns are read, and an empty cell means no iqama', () => {
  expect(
    importText(`${HEADER},Iqama Fajr,isha_jamah\n${JANUARY_ROW},,7:30`)['2027-01-07'].iqama,
  ).toEqual({ fajr: null, isha: '19:30' });
});

test('a monthly file takes its month from its name and skips 29 February of a common year', () => {
  const times = '05:05,06:55,12:25,15:10,17:45,19:30';

  const days = importText(`Day,${NAMES}\n28,${times}\n29,${times}`, {
    filePath: '02.csv',
    year: 2027,
  });

  expect(Object.keys(days)).toEqual(['2027-02-28']);
});

test('standardTime adds the DST offset to every time, iqama included', () => {
  const days = importText(`${HEADER},Isha Iqama\n${STANDARD_TIME_ROW},23:10`, {
    standardTime: true,
  });

  expect(days['2027-06-01']).toMatchObject({
    fajr: '03:30',
    isha: '23:00',
    iqama: { isha: '00:10' },
  });
});

test.each([
  [
    'an invalid date',
    `31.02.2027,${JANUARY_TIMES}`,
    'table.csv line 2, column "Date": "31.02.2027" is not a valid date',
  ],
  [
    'an ambiguous time',
    JANUARY_ROW.replace('06:20', '6.2'),
    'line 2 (2027-01-07), column "Fajr": "6.2" is not a time',
  ],
  ['a missing time', JANUARY_ROW.replace('14:20', ''), 'column "Asr": "" is not a time'],
  ['swapped columns', '2027-01-07,06:20,08:10,12:20,16:20,14:20,18:00', 'two columns are swapped'],
  [
    "another city's table",
    '2027-01-07,06:49,08:42,12:58,14:52,17:12,18:58',
    'the table is for another city',
  ],
  [
    'missing summer time',
    STANDARD_TIME_ROW,
    'summer time is missing.\nEvery row is valid with --standard-time',
  ],
  [
    'conflicting rows',
    `${JANUARY_ROW}\n\n${JANUARY_ROW.replace('18:00', '18:01')}`,
    'line 4 (2027-01-07), column "Isha": "18:01" conflicts with table.csv line 2',
  ],
  ['a day number without a month', `7,${JANUARY_TIMES}`, 'the file must be named after it'],
  [
    'an unclosed quotation mark',
    `${JANUARY_ROW}\n"${JANUARY_ROW}`,
    'table.csv line 3: a quotation mark is not closed',
  ],
])('%s is refused', (_, rows, expectedMessage) => {
  expect(() => importText(`${HEADER}\n${rows}`)).toThrow(expectedMessage);
});

test('summer time that is applied twice is refused', () => {
  expect(() =>
    importText(`${HEADER}\n2027-06-01,03:30,04:45,13:10,17:30,21:25,23:00`, { standardTime: true }),
  ).toThrow('summer time is applied twice');
});

test.each([
  [
    'is not UTF-8',
    Buffer.from(`März\n${HEADER}\n${JANUARY_ROW}`, 'latin1'),
    'Save it as "CSV UTF-8"',
  ],
  ['has no header', JANUARY_ROW, 'no header row'],
  [
    'has two Isha columns',
    `${HEADER},Isha\n${JANUARY_ROW},19:00`,
    'columns 7 ("Isha") and 8 ("Isha") have the same meaning',
  ],
])('a file that %s is refused', (_, content, expectedMessage) => {
  expect(() => importText(content)).toThrow(expectedMessage);
});
