import path from 'node:path';

import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { TIMETABLE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import {
  findTimetableRange,
  type Timetable,
  TIMETABLE_FORMAT_VERSION,
} from '@/lib/prayer/timetable';
import type { IsoDate } from '@/lib/time/isoDate';

import {
  type CommonOptions,
  createStaffCommand,
  parseYearOption,
  runCommand,
} from './support/command';
import { formatJsonEntries, loadFile, saveFile } from './support/files';
import { loadConfig } from './support/loadConfig';
import { COLUMN_KEYS } from './timetable/columns/columnKeys';
import { parseColumnOption } from './timetable/columns/columnOption';
import { importFiles } from './timetable/importFiles';
import type { ImportOptions } from './timetable/ImportOptions';
import { listCongregationWarnings } from './timetable/listCongregationWarnings';
import { mergeRows } from './timetable/mergeRows';
import { formatCount } from './timetable/messageParts';
import { findEncodingWarning, parseInputFile } from './timetable/sheets/parseInputFile';
import type { InputFile } from './timetable/sheets/Sheet';
import {
  formatCoverage,
  formatFallbackTimes,
  formatLargestDifferences,
} from './timetable/timetableReports';

const MAX_FILE_BYTES = 5_000_000;

async function loadInputFiles(filePaths: string[]): Promise<InputFile[]> {
  const files: InputFile[] = [];
  for (const filePath of filePaths) {
    const bytes = loadFile(filePath, MAX_FILE_BYTES);
    // It is printed at once, since it may explain a later rejection.
    const encodingWarning = findEncodingWarning(filePath, bytes);
    if (encodingWarning) console.log(encodingWarning);
    files.push(await parseInputFile(filePath, bytes));
  }
  return files;
}

function saveTimetable(filePath: string, timetable: Timetable): void {
  const sortedDates = Object.keys(timetable).sort();
  const days = formatJsonEntries(sortedDates.map((date) => [date, timetable[date]]));
  saveFile(filePath, `{"version": ${TIMETABLE_FORMAT_VERSION}, "days": ${days}}\n`);
}

function formatTimetableReport(config: MosqueConfig, importedDates: IsoDate[]): string[] {
  const importedDays = importedDates.map((date) => getDayTimes(config, date));
  return [
    ...listCongregationWarnings(config, importedDays),
    ...formatLargestDifferences(config, importedDays),
    ...formatCoverage(config.timetable),
    ...formatFallbackTimes(config),
  ];
}

async function importTimetable(
  filePaths: string[],
  options: CommonOptions & ImportOptions,
): Promise<void> {
  const config = loadConfig(options.configDirectory);
  const { rows, report } = importFiles(await loadInputFiles(filePaths), config, options);
  const dates = [...new Set(rows.map(({ date }) => date))].sort();
  if (dates.length === 0) {
    throw new InputError(`${filePaths.join(', ')}: no row has a date in ${options.year}.`);
  }

  const timetable = mergeRows(config.timetable, rows);
  const timetableRange = findTimetableRange(timetable);
  const timetableReport = formatTimetableReport({ ...config, timetable, timetableRange }, dates);
  const outputPath = path.join(options.configDirectory, TIMETABLE_FILE_NAME);
  saveTimetable(outputPath, timetable);

  const summary = `Imported ${formatCount(dates.length, 'day')}, ${dates[0]} to ${dates.at(-1)}, into ${outputPath}.`;
  console.log([summary, ...report, ...timetableReport].join('\n'));
}

runCommand(
  createStaffCommand(
    'timetable:import',
    "Imports the mosque's own timetable. Other stored dates are kept.",
  )
    .argument('<files...>', '.xlsx workbooks, CSV or TSV files, each up to 5 MB')
    .option('--year <year>', 'year of dates that have none', parseYearOption)
    .option('--standard-time', 'the table ignores summer time')
    .option(
      '--column <key=letter>',
      `selects a column, as in fajr=C; repeatable. Keys: ${COLUMN_KEYS.join(', ')}`,
      parseColumnOption,
    )
    .action(importTimetable),
);
