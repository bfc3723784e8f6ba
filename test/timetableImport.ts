import { createTestConfig } from './createTestConfig';
import { importFiles } from '../scripts/timetable/importFiles';
import { mergeRows } from '../scripts/timetable/mergeRows';
import { parseInputFile } from '../scripts/timetable/sheets/parseInputFile';

export const TIME_NAMES = 'Fajr,Sunrise,Dhuhr,Asr,Maghrib,Isha';
export const HEADER = `Date,${TIME_NAMES}`;
/** The cells of TIMETABLE_DAY. They are valid for Berlin from 1 to 12 January. */
export const JANUARY_TIMES = '06:20,08:10,12:20,14:20,16:20,18:00';
/** Valid for Berlin from 1 to 10 February. */
export const FEBRUARY_TIMES = '05:45,07:35,12:25,14:40,17:10,18:50';
/** Valid for Berlin from 26 February to 3 March. */
export const LEAP_DAY_TIMES = '05:05,06:50,12:25,15:10,17:50,19:30';
export const THURSDAY_ROW = `2027-01-07,${JANUARY_TIMES}`;
export const FRIDAY_ROW = `2027-01-08,${JANUARY_TIMES}`;

/** Runs timetable:import without the file system. contents maps file names to text or bytes. */
export async function importContents(contents, { config = {}, storedDays = {}, ...options } = {}) {
  const files = await Promise.all(
    Object.entries(contents).map(([name, content]) => parseInputFile(name, Buffer.from(content))),
  );
  const { rows, report } = importFiles(files, createTestConfig(config), options);
  return { days: mergeRows(storedDays, rows), report: report.join('\n') };
}

/** Returns the timetable after the import of one text file. */
export async function importLines(lines, { fileName = 'table.csv', ...options } = {}) {
  return (await importContents({ [fileName]: lines.join('\n') }, options)).days;
}
