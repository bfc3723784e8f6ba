import { createConfigDirectory, runStaffCommand } from '@test/staffCommands';

test("timetable:print prints a day's times, Hijri date, holiday, source and iqamas", () => {
  const directory = createConfigDirectory({ iqamaRules: { isha: '19:30' } });

  const { stdout } = runStaffCommand('printTimetable', directory, '--year', '2027');

  expect(stdout).toContain(
    '\n2027-02-08,05:40,07:37,12:22,14:38,17:05,18:55,1448-09-01,ramadanStart,calculated,,,,,19:30,\n',
  );
});

function runPrintCommand(options: string) {
  return runStaffCommand('printTimetable', createConfigDirectory(), ...options.split(' '));
}

test('timetable:print prints a Hijri month as a page in the given language', () => {
  const { stdout } = runPrintCommand('--format html --language bs --hijri-month 1448-09');

  expect(stdout).toMatch(/^<!doctype html>.*<h2>Ramazan 1448\.<\/h2>.*>17:05</s);
});

test('timetable:print prints a Gregorian month in German by default, with --clock 12', () => {
  const { stdout } = runPrintCommand('--format html --month 2027-02 --clock 12');

  expect(stdout).toMatch(/<h2>Februar 2027<\/h2>.*>6:55</s);
});

test('timetable:print limits the CSV to the given month', () => {
  const lines = runPrintCommand('--hijri-month 1448-9').stdout.split('\n');

  expect([lines[1].slice(0, 10), lines.at(-1).slice(0, 10)]).toEqual(['2027-02-08', '2027-03-08']);
});

test.each([
  ['--year 27', "argument '27' is invalid"],
  ['--month 2027-13', 'Expected a month from 2000-01 to 2099-12'],
  ['--month 1448-09', 'Expected a month from 2000-01 to 2099-12'],
  ['--hijri-month 2027-02', 'Expected a month from 1421-01 to 1522-12'],
  ['--month 2027-02 --hijri-month 1448-09', 'cannot be used with'],
  ['--format html --year 2027', 'replace --year with --month or --hijri-month'],
  ['--language bs', 'require --format html'],
])('timetable:print rejects %s', (options, expectedMessage) => {
  expect(runPrintCommand(options)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
