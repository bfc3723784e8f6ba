import { createConfigDirectory, runStaffCommand } from '@test/staffCommands';

test("timetable:print prints a day's times, Hijri date, holiday, source and iqamas", () => {
  const directory = createConfigDirectory({ iqamaRules: { isha: '19:30' } });

  const { stdout } = runStaffCommand('printTimetable', directory, '--year', '2027');

  expect(stdout).toContain(
    '\n2027-02-08,05:40,07:37,12:22,14:38,17:05,18:55,1448-09-01,ramadanStart,calculated,,,,,19:30,\n',
  );
});

test('timetable:print refuses a two-digit year', () => {
  expect(runStaffCommand('printTimetable', createConfigDirectory(), '--year', '27')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("argument '27' is invalid"),
  });
});
