import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { getYearRange, listDates, parseIsoDate } from '@/lib/time/isoDate';

import { checkTimeOrder } from './config/checkTimeOrder';
import {
  type CommonOptions,
  createStaffCommand,
  getCurrentDate,
  parseYearOption,
  runCommand,
} from './support/command';
import { loadConfig } from './support/loadConfig';
import { formatTimetableCsv } from './timetable/formatTimetableCsv';

interface Options extends CommonOptions {
  year?: number;
}

function printTimetable(options: Options): void {
  const config = loadConfig(options.configDirectory);
  const year = options.year ?? parseIsoDate(getCurrentDate(config)).year;
  const days = listDates(getYearRange(year)).map((date) => getDayTimes(config, date));
  checkTimeOrder(config, days);
  console.log(formatTimetableCsv(config, days));
}

runCommand(
  createStaffCommand('timetable:print', 'Prints the times that the app shows for a year, as CSV.')
    .option('--year <year>', 'Gregorian year (default: the current year)', parseYearOption)
    .action(printTimetable),
);
