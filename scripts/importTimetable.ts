import path from 'node:path';

import { TIMETABLE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';
import { findTimetableRange, TIMETABLE_FORMAT_VERSION } from '@/lib/prayer/timetable';

import {
  type CommonOptions,
  createStaffCommand,
  parseYearOption,
  runCommand,
} from './support/command';
import { formatJsonEntries, loadFile, saveFile } from './support/files';
import { loadConfig } from './support/loadConfig';
import { importRows } from './timetable/importRows';
import { parseTableFile } from './timetable/parseTableFile';
import type { ImportOptions } from './timetable/parseTableRow';
import { formatCoverage, formatLargestDifferences } from './timetable/timetableReports';

const MAX_FILE_BYTES = 5_000_000;

function importTimetable(filePaths: string[], options: CommonOptions & ImportOptions): void {
  const config = loadConfig(options.configDirectory);
  const rows = filePaths.flatMap((filePath) =>
    parseTableFile(filePath, loadFile(filePath, MAX_FILE_BYTES), config.asrFactor),
  );
  const importedDays = importRows(rows, config, options);
  const importedRange = findTimetableRange(importedDays);
  if (!importedRange) {
    throw new InputError(`${filePaths.join(', ')}: no row has a date in ${options.year}`);
  }

  const timetable = { ...config.timetable, ...importedDays };
  const sortedEntries = Object.entries(timetable).sort(([left], [right]) =>
    left.localeCompare(right),
  );
  const outputPath = path.join(options.configDirectory, TIMETABLE_FILE_NAME);
  saveFile(
    outputPath,
    `{"version": ${TIMETABLE_FORMAT_VERSION}, "days": ${formatJsonEntries(sortedEntries)}}\n`,
  );

  console.log(
    `Imported ${Object.keys(importedDays).length} days, ${importedRange.first} to ${importedRange.last}, into ${outputPath}.`,
  );
  console.log(
    [...formatCoverage(timetable), ...formatLargestDifferences(config, importedDays)].join('\n'),
  );
}

runCommand(
  createStaffCommand(
    'timetable:import',
    "Imports the mosque's own timetable. Other stored dates are kept.",
  )
    .argument('<files...>', 'CSV or TSV files in UTF-8, each up to 5 MB')
    .option('--year <year>', 'year of files that have only day numbers', parseYearOption)
    .option('--standard-time', 'the table ignores summer time')
    .action(importTimetable),
);
