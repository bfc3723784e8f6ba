import { FRIDAY_ROW, HEADER, importLines, THURSDAY_ROW } from '@test/timetableImport';

async function importDay(header, row, options) {
  return Object.values(await importLines([`${HEADER},${header}`, row], options))[0];
}

test.each([
  ['7:30', '19:30'],
  ['10 min after', '18:10'],
  ['0', '18:00'],
  ['', null],
  ['–', null],
])('the Isha iqama cell "%s" gives %s', async (text, expectedTime) => {
  const day = await importDay('Isha Iqama', `${THURSDAY_ROW},${text}`);

  expect(day.iqama).toEqual({ isha: expectedTime });
});

test('a Juma cell is not read on a Thursday', async () => {
  expect(await importDay('Juma', `${THURSDAY_ROW},13:30`)).not.toHaveProperty('juma');
});

test.each([
  ['Juma', '12:45/1:30', ['12:45', '13:30']],
  ['Dhuhr Iqama', '12:45/1:30', ['12:45', '13:30']],
  ['Dhuhr Iqama', '12:45', undefined],
  ['Dhuhr Iqama,Juma', '12:45/1:30,', ['12:45', '13:30']],
  ['Dhuhr Iqama,Juma', '12:45/1:30,1:00', ['13:00']],
])('on a Friday, %s with %s gives the sittings %j', async (header, cells, expectedTimes) => {
  expect((await importDay(header, `${FRIDAY_ROW},${cells}`)).juma).toEqual(expectedTimes);
});

test('--standard-time adds the DST offset once to every time of a row', async () => {
  const row = '2027-06-04,02:30,03:45,12:10,16:30,20:25,23:05,+10,23:15,12:30';

  const day = await importDay('Asr Iqama,Isha Iqama,Juma', row, { standardTime: true });

  expect(day).toMatchObject({
    fajr: '03:30',
    isha: '00:05',
    iqama: { asr: '17:40', isha: '00:15' },
    juma: ['13:30'],
  });
});

test.each([
  ['Note', THURSDAY_ROW.replace('06:20', '6.2'), 'column B "Fajr": "6.2" is not a time'],
  ['Note', THURSDAY_ROW.replace('14:20', ''), 'column E "Asr": "" is not a time'],
  ['Isha Iqama', `${THURSDAY_ROW},after adhan`, '"after adhan" is not a time'],
  ['Dhuhr Iqama', `${THURSDAY_ROW},12:45/1:30`, '"12:45/1:30" is not a time'],
  ['Juma', `${FRIDAY_ROW},13:00-13:30`, '"13:00-13:30" is not a time'],
])('with a column %s, the row %s is rejected', async (header, row, expectedMessage) => {
  await expect(importDay(header, row)).rejects.toThrow(expectedMessage);
});
