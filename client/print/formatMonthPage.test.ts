import { DomUtils, parseDocument } from 'htmlparser2';

import { createMonthPage } from '@test/createMonthPage';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

const JANUARY = { system: 'gregorian', year: 2027, month: 1 };
const MARCH = { ...JANUARY, month: 3 };

function parsePage(options) {
  return parseDocument(createMonthPage(options));
}

function listElements(node, tagName) {
  return DomUtils.getElementsByTagName(tagName, node);
}

function listTexts(node, tagName) {
  return listElements(node, tagName).map((element) =>
    DomUtils.textContent(element).replace(/\s+/g, ' ').trim(),
  );
}

function listRows(page) {
  return listElements(listElements(page, 'tbody'), 'tr');
}

/** Returns the entries of the Juma list and of the holiday list. */
function listEntries(page) {
  return listElements(page, 'dl').map((list) =>
    listTexts(list, 'dt').map((term, index) => [term, listTexts(list, 'dd')[index]]),
  );
}

test("the header has the mosque's name and address and the month in both calendars", () => {
  expect(listTexts(parsePage(), 'header')).toEqual([
    'Test Mosque Teststraße 1, 10178 Berlin Prayer times Ramadan 1448 February – March 2027',
  ]);
});

test('markup in the config stays text', () => {
  const name = '</title><b>Nur</b> &amp; "Noor"';
  const address = '<img src=logo.png> Weg 1';

  const page = parsePage({ config: createTestConfig({ name, address }) });

  expect(listTexts(page, 'title')).toEqual([`Ramadan 1448 · ${name}`]);
  expect(listTexts(listElements(page, 'header'), 'bdi')).toEqual([name, address]);
});

test.each([
  ['ar', 'rtl'],
  ['bs', 'ltr'],
])('a page in %s has the direction %s', (language, dir) => {
  expect(listElements(parsePage({ language }), 'html')[0].attribs).toEqual({ lang: language, dir });
});

test('a row has both dates, the six times and then the iqamas', () => {
  const page = parsePage({ config: createTestConfig({ iqamaRules: { fajr: 20, maghrib: 5 } }) });

  expect(listTexts(listRows(page)[0], 'td').join('|')).toBe(
    'Mon|8 February|1|05:40|07:37|12:22|14:38|17:05|18:55|06:00|17:10',
  );
});

test('the fasting labels head the start columns and no iqama column', () => {
  const page = parsePage({ config: createTestConfig({ iqamaRules: { fajr: 20, maghrib: 5 } }) });

  expect(listTexts(page, 'th').join('|')).toBe(
    '|Start times|Iqama at the mosque|Date|Hijri|Suhur ends Fajr|Sunrise|Dhuhr|Asr|Iftar Maghrib|Isha|Fajr|Maghrib',
  );
});

test('a month without iqamas and outside Ramadan has only the plain headings', () => {
  expect(listTexts(parsePage({ monthId: JANUARY }), 'th').join('|')).toBe(
    'Date|Hijri|Fajr|Sunrise|Dhuhr|Asr|Maghrib|Isha',
  );
});

test('a Gregorian month emphasizes the fasting times until the last day of Ramadan', () => {
  const rows = listRows(parsePage({ monthId: MARCH }));

  const fastingCellCounts = rows.map(
    (row) => listElements(row, 'td').filter(({ attribs }) => /fasting/.test(attribs.class)).length,
  );

  expect(fastingCellCounts.slice(6, 10)).toEqual([2, 2, 0, 0]);
});

test('a Gregorian month names the Hijri month in each row', () => {
  const row = listRows(parsePage({ monthId: MARCH }))[8];

  expect(listTexts(row, 'td').slice(0, 3)).toEqual(['Tue', '9', '1 Shawwal']);
});

test("a Friday has the first Juma sitting in place of Dhuhr's iqama", () => {
  const config = createTestConfig({ iqamaRules: { dhuhr: 10 }, additionalJumaTimes: ['12:45'] });

  expect(listTexts(listRows(parsePage({ config }))[4], 'td').at(-1)).toBe('12:45');
});

test('a day without an iqama has a dash', () => {
  const config = createTestConfig(
    { iqamaRules: { isha: 10 } },
    { '2027-01-02': { ...TIMETABLE_DAY, iqama: { isha: null } } },
  );

  expect(listTexts(listRows(parsePage({ config, monthId: JANUARY }))[1], 'td').at(-1)).toBe('–');
});

test('sittings that are equal on all Fridays are listed once', () => {
  const config = createTestConfig({ additionalJumaTimes: ['14:30', '12:30'] });

  const [jumaEntries] = listEntries(parsePage({ config, clock24: false }));

  expect(jumaEntries).toEqual([['Every Friday', '12:30 PM / 1:30 PM / 2:30 PM']]);
});

test('sittings that differ are listed for each Friday', () => {
  const config = createTestConfig({}, { '2027-02-19': { ...TIMETABLE_DAY, juma: ['13:00'] } });

  const [jumaEntries] = listEntries(parsePage({ config }));

  expect(jumaEntries).toEqual([
    ['12 February', '13:30'],
    ['19 February', '13:00'],
    ['26 February', '13:30'],
    ['5 March', '13:30'],
  ]);
});

test('the holidays include the evening on which Laylat al-Qadr begins', () => {
  const [, holidayEntries] = listEntries(parsePage());

  expect(holidayEntries).toEqual([
    ['8 February', 'First day of Ramadan'],
    ['5 March', 'Laylat al-Qadr begins in the evening'],
    ['6 March', 'Laylat al-Qadr begins the evening before'],
  ]);
});

test('an iqama after midnight has "+1" and a note', () => {
  const config = createTestConfig(
    { iqamaRules: { isha: 10 } },
    { '2027-01-02': { ...TIMETABLE_DAY, isha: '23:55' } },
  );

  const page = parsePage({ config, monthId: JANUARY });

  expect(listTexts(listRows(page)[1], 'td').slice(-2)).toEqual(['23:55', '00:05 +1']);
  expect(listTexts(page, 'p')).toContain('+1 After midnight, on the following day.');
});

test('each source other than the timetable has its own mark and note', () => {
  const config = createTestConfig(
    {},
    { '2027-01-01': TIMETABLE_DAY, '2026-01-02': TIMETABLE_DAY, '2025-01-03': TIMETABLE_DAY },
  );

  const page = parsePage({ config, monthId: JANUARY });

  const dayTexts = listRows(page).map((row) => listTexts(row, 'td')[1]);
  expect(dayTexts.slice(0, 5)).toEqual(['1', '2 *', '3 **', '4 ***', '5 ***']);
  expect(listTexts(listElements(page, 'footer'), 'p')).toEqual([
    "* Times repeated from the mosque's 2026 timetable.",
    "** Times repeated from the mosque's 2025 timetable.",
    "*** Calculated, since the mosque's timetable does not cover the day.",
  ]);
});

test.each([
  ['Europe/Berlin', MARCH, '28 March'],
  ['America/New_York', { system: 'gregorian', year: 2026, month: 11 }, '1 November'],
])('a note names the date of a DST change in %s', (timezone, monthId, expectedDate) => {
  const page = parsePage({ config: createTestConfig({ timezone }), monthId });

  expect(listTexts(page, 'p')).toContain(
    `The clocks change on ${expectedDate}. The times shown already allow for it.`,
  );
});

test("a note names the member's Hijri adjustment", () => {
  expect(listTexts(parsePage({ hijriAdjust: -1 }), 'p')).toContain(
    "The Hijri dates differ from the mosque's calendar (adjusted by −1).",
  );
});

test('a month that is partly in Ramadan explains its bold times', () => {
  expect(listTexts(parsePage({ monthId: MARCH }), 'p')).toContainEqual(
    expect.stringMatching(/^In Ramadan, Suhur ends when Fajr begins/),
  );
});

test.each([
  ['holiday-mark', ['8 February', '5 March', '6 March']],
  ['friday', ['12 February', '19 February', '26 February', '5 March']],
])('the class %s is in the rows of %j', (className, expectedDates) => {
  const rows = listRows(parsePage()).filter((row) =>
    DomUtils.existsOne(({ attribs }) => attribs.class === className, [row]),
  );

  expect(rows.map((row) => listTexts(row, 'td')[1])).toEqual(expectedDates);
});
