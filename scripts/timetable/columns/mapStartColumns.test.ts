import { TIMETABLE_DAY } from '@test/createTestConfig';
import { HEADER, importLines, THURSDAY_ROW } from '@test/timetableImport';

const TWO_DAWNS_ROW = '2027-01-07,06:10,06:20,08:10,12:20,14:20,16:20,18:00';

async function importDay(lines, options) {
  return (await importLines(lines, options))['2027-01-07'];
}

test.each([
  ['Albanian headers', 'Data,Sabahu,Lindja,Dreka,Ikindia,Akshami,Jacia', THURSDAY_ROW],
  ['Russian headers', 'Дата,Фаджр,Восход,Зухр,Аср,Магриб,Иша', THURSDAY_ROW],
  ['Urdu headers', 'تاریخ,فجر,طلوع,ظہر,عصر,مغرب,عشاء', THURSDAY_ROW],
  ['one unknown header', HEADER.replace('Dhuhr', 'Thuhr'), THURSDAY_ROW],
  ['no header', '', THURSDAY_ROW],
  ['no header and a 12-hour Isha like Fajr', '', '2027-01-07,6:20,8:10,12:20,2:20,4:20,6:00'],
  [
    'Arabic headers from right to left',
    'العشاء,المغرب,العصر,الظهر,الشروق,الفجر,التاريخ',
    '٦:٠٠,٤:٢٠,٢:٢٠,١٢:٢٠,٨:١٠,٦:٢٠,٧ يناير ٢٠٢٧',
  ],
  ['Imsak beside Fajr', HEADER.replace('Fajr', 'Imsak,Fajr'), TWO_DAWNS_ROW],
  ['Sabah beside Imsak', HEADER.replace('Fajr', 'Sabah,İmsak'), TWO_DAWNS_ROW],
  ['an unknown dawn column beside Fajr', HEADER.replace('Fajr', 'Sehri,Fajr'), TWO_DAWNS_ROW],
  ['further times', `${HEADER},Zawal,Sunset,Midnight`, `${THURSDAY_ROW},12:12,16:10,23:15`],
])('a table with %s gives the six times', async (_, header, row) => {
  expect(await importDay([header, row])).toEqual(TIMETABLE_DAY);
});

test.each([
  [1, '14:00'],
  [2, '14:20'],
])('of two Asr columns, asrFactor %d selects %s', async (asrFactor, expectedTime) => {
  const lines = [`${HEADER},Asr Shafi`, `${THURSDAY_ROW},2:00`];

  expect((await importDay(lines, { config: { asrFactor } })).asr).toBe(expectedTime);
});

test('three Asr columns are rejected', async () => {
  await expect(importDay([`${HEADER},Asr,Asr`, `${THURSDAY_ROW},14:00,14:30`])).rejects.toThrow(
    'Several columns may be asr',
  );
});

test.each([
  ['Imsaku', 'Sabahu'],
  ['Imsak', 'Subuh'],
  ['Fajr 18°', 'Fajr 15°'],
])('the dawn columns %s and %s are rejected with an argument for each', async (first, second) => {
  const header = HEADER.replace('Fajr', `${first},${second}`);

  await expect(importDay([header, TWO_DAWNS_ROW])).rejects.toThrow(
    `--column fajr=B for column B "${first}", which starts with "06:10"\n` +
      `  --column fajr=C for column C "${second}", which starts with "06:20"`,
  );
});

test('--column takes precedence over a header', async () => {
  const lines = [HEADER.replace('Fajr', 'Imsak,Fajr'), TWO_DAWNS_ROW];

  expect((await importDay(lines, { column: { fajr: 1 } })).fajr).toBe('06:10');
});

test.each([
  ['a dawn column', 'Date,Sehri,Fajr,Dhuhr,Asr,Maghrib', '6:10,6:20,12:20,2:20,4:20'],
  ['a dawn column after Maghrib', 'Date,Maghrib,Sehri,Fajr,Dhuhr,Asr', '4:20,6:10,6:20,12:20,2:20'],
  ['a late Maghrib', '', '6:20,8:10,12:20,14:20,16:40'],
])('%s is not taken for a missing Isha', async (_, header, times) => {
  await expect(importDay([header, `2027-01-07,${times}`])).rejects.toThrow(
    'table.csv line 2: No column for isha',
  );
});

test('a column that names another time is not taken for a missing Dhuhr', async () => {
  await expect(importDay([HEADER.replace('Dhuhr', 'Juma'), THURSDAY_ROW])).rejects.toThrow(
    'No column for dhuhr',
  );
});

test('a table without a sunrise column gets the calculated sunrise', async () => {
  const lines = [HEADER.replace('Sunrise,', ''), THURSDAY_ROW.replace('08:10,', '')];

  expect((await importDay(lines)).sunrise).toBe('08:15');
});
