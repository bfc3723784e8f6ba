import { TIMETABLE_DAY } from '@test/createTestConfig';
import { FRIDAY_ROW, HEADER, importLines } from '@test/timetableImport';

const STORED_DAY = { ...TIMETABLE_DAY, iqama: { fajr: null, isha: '19:30' }, juma: ['12:45'] };

async function importFriday(header, row) {
  const storedDays = { '2027-01-08': STORED_DAY };
  return (await importLines([header, row], { storedDays }))['2027-01-08'];
}

test('a corrected row without iqama and Juma columns keeps their stored values', async () => {
  const day = await importFriday(HEADER, FRIDAY_ROW.replace('16:20', '16:22'));

  expect(day).toEqual({ ...STORED_DAY, maghrib: '16:22' });
});

test('an iqama column replaces only its own stored value', async () => {
  const day = await importFriday(`${HEADER},Fajr Iqama`, `${FRIDAY_ROW},07:00`);

  expect(day.iqama).toEqual({ fajr: '07:00', isha: '19:30' });
});

test('a dash removes a stored iqama', async () => {
  const day = await importFriday(`${HEADER},Isha Iqama`, `${FRIDAY_ROW},-`);

  expect(day.iqama.isha).toBeNull();
});

test('an empty Juma cell removes the stored sittings', async () => {
  expect(await importFriday(`${HEADER},Juma`, `${FRIDAY_ROW},`)).not.toHaveProperty('juma');
});
