import { FRIDAY_ROW, HEADER, importLines } from '@test/timetableImport';

async function importFriday(lines, options) {
  return (await importLines(lines, options))['2027-01-08'];
}

test.each([
  ['Fajr Iqamat', { fajr: '06:30' }],
  ['Zuhr Jamat', { dhuhr: '12:30' }],
  ['asrIqamah', { asr: '14:30' }],
  ['إقامة المغرب', { maghrib: '16:30' }],
  ["Isha Jama'ah", { isha: '18:10' }],
  ['Taraweeh Jamaat', undefined],
  ['Iqama Таравих', undefined],
])('the column "%s" gives the iqama %j', async (header, expectedIqama) => {
  const day = await importFriday([`${HEADER},${header}`, `${FRIDAY_ROW},+10`]);

  expect(day.iqama).toEqual(expectedIqama);
});

test.each([
  ['a header', 'Date,Fajr,Iqamah,Sunrise,Dhuhr,Iqamah,Asr,Maghrib,Isha'],
  ['its values', 'Date,Subuh,Iqamah,Terbit,Dzuhur,Iqamah,Ashar,Maghrib,Isya'],
])('a bare "Iqamah" belongs to the prayer on its left, found by %s', async (_, header) => {
  const row = '2027-01-08,06:20,07:00,08:10,12:20,12:30,14:20,16:20,18:00';

  expect((await importFriday([header, row])).iqama).toEqual({ fajr: '07:00', dhuhr: '12:30' });
});

test.each([
  ['one header row', ['Iqama,Isha,Iqama,Maghrib,Asr,Dhuhr,Fajr,Date']],
  ['two header rows', [',Isha,,Maghrib,Asr,Dhuhr,Fajr,Date', 'Iqama,Start,Iqama,Start']],
])('in a mirrored table with %s, "Iqama" belongs to the prayer on its right', async (_, header) => {
  const day = await importFriday([...header, '+30,18:00,+5,16:20,14:20,12:20,06:20,2027-01-08']);

  expect(day.iqama).toEqual({ maghrib: '16:25', isha: '18:30' });
});

test('in a table from Isha to Fajr, "Iqama" may still follow its prayer', async () => {
  const day = await importFriday([
    'Isha,Iqama,Maghrib,Asr,Dhuhr,Fajr,Date',
    '18:00,+30,16:20,14:20,12:20,06:20,2027-01-08',
  ]);

  expect(day.iqama).toEqual({ isha: '18:30' });
});

test('"Thuhr Iqama" belongs to the prayer that is found under "Thuhr"', async () => {
  const header = `${HEADER.replace('Dhuhr', 'Thuhr')},Thuhr Iqama`;

  expect((await importFriday([header, `${FRIDAY_ROW},12:30`])).iqama).toEqual({ dhuhr: '12:30' });
});

test('a bare "Iqama" after Sunrise is not taken for the prayer on its right', async () => {
  const lines = [HEADER.replace('Dhuhr', 'Iqama,Dhuhr'), FRIDAY_ROW.replace('12:20', '+10,12:20')];

  expect(await importFriday(lines)).not.toHaveProperty('iqama');
});

test('a word that several prayers share does not identify the prayer of an iqama', async () => {
  const header = 'Date,Fajr Time,Sunrise,Dhuhr Time,Asr,Maghrib,Isha,Iqama Time';

  expect(await importFriday([header, `${FRIDAY_ROW},+10`])).not.toHaveProperty('iqama');
});

describe('a vaktija with Zora', () => {
  const header = 'Datum;Zora;Sabah;Izlazak sunca;Podne;Ikindija;Akšam;Jacija;Džuma';
  const row = '8. 1. 2027.;06:20;07:32;08:10;12:20;14:20;16:20;18:00;12:45';

  test("has Fajr's iqama under Sabah", async () => {
    expect(await importFriday([header, row])).toMatchObject({
      fajr: '06:20',
      iqama: { fajr: '07:32' },
    });
  });

  test('has Juma under Džuma', async () => {
    expect((await importFriday([header, row])).juma).toEqual(['12:45']);
  });

  test("may have Fajr's iqama in another column", async () => {
    const day = await importFriday([`${header};Ikamet sabah`, `${row};07:40`]);

    expect(day.iqama).toEqual({ fajr: '07:40' });
  });
});

describe('two Juma columns', () => {
  const lines = [`${HEADER},Juma 1,Juma 2`, `${FRIDAY_ROW},12:45,13:45`];

  test('are rejected', async () => {
    await expect(importFriday(lines)).rejects.toThrow('Several columns may be juma');
  });

  test('are accepted with --column', async () => {
    expect((await importFriday(lines, { column: { juma: 8 } })).juma).toEqual(['13:45']);
  });
});

test('a column of notes on Juma is not a second Juma column', async () => {
  const day = await importFriday([`${HEADER},Juma topic,Juma`, `${FRIDAY_ROW},Zakat,12:45`]);

  expect(day.juma).toEqual(['12:45']);
});
