import { InvalidArgumentError, Option } from 'commander';

import { createLocalizer } from '@/i18n/createLocalizer';
import {
  type CalendarSystem,
  createCalendarMonth,
  getDefaultCalendarSystem,
  getMonthId,
  type MonthId,
} from '@/lib/hijri/calendarMonth';
import { InputError } from '@/lib/InputError';
import { type Language, LANGUAGES } from '@/lib/languages';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { getYearRange, listDates, parseIsoDate } from '@/lib/time/isoDate';
import { formatMonthPage } from '@/print/formatMonthPage';

import appJson from '../app.json';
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
  format: 'csv' | 'html';
  year?: number;
  month?: MonthId;
  hijriMonth?: MonthId;
  language?: Language;
  clock?: '12' | '24';
}

const MONTH_PATTERN = /^\d{4}-(0?[1-9]|1[0-2])$/;
const YEAR_LIMITS = {
  gregorian: { firstYear: 2000, lastYear: 2099 },
  hijri: { firstYear: 1421, lastYear: 1522 },
};

function parseMonthOption(system: CalendarSystem, text: string): MonthId {
  const { firstYear, lastYear } = YEAR_LIMITS[system];
  const { year, month } = parseIsoDate(text);
  if (!MONTH_PATTERN.test(text) || year < firstYear || year > lastYear) {
    throw new InvalidArgumentError(`Expected a month from ${firstYear}-01 to ${lastYear}-12.`);
  }
  return { system, year, month };
}

function checkFormatOptions({ format, year, language, clock }: Options): void {
  if (format === 'csv' && (language || clock)) {
    throw new InputError('--language and --clock require --format html');
  }
  if (format === 'html' && year) {
    throw new InputError(
      '--format html prints one month: replace --year with --month or --hijri-month',
    );
  }
}

function printTimetable(options: Options): void {
  checkFormatOptions(options);
  const config = loadConfig(options.configDirectory);
  const calendar = { monthStartOverrides: config.monthStartOverrides, hijriAdjust: 0 };
  const today = getCurrentDate(config);
  const requestedMonthId = options.month ?? options.hijriMonth;
  const month = createCalendarMonth(
    calendar,
    requestedMonthId ?? getMonthId(calendar, getDefaultCalendarSystem(calendar, today), today),
  );
  const isWholeYear = options.format === 'csv' && !requestedMonthId;
  const range = isWholeYear ? getYearRange(options.year ?? parseIsoDate(today).year) : month;
  const days = listDates(range).map((date) => getDayTimes(config, date));
  checkTimeOrder(config, days);

  if (options.format === 'csv') {
    console.log(formatTimetableCsv(config, days));
    return;
  }
  const localizer = createLocalizer({
    language: options.language ?? 'de',
    clock24: options.clock !== '12',
    timezone: config.timezone,
    appName: appJson.expo.name,
  });
  console.log(formatMonthPage({ localizer, config, calendar, month }));
}

runCommand(
  createStaffCommand(
    'timetable:print',
    'Prints the times that the app shows: a year or a month as CSV, or a month as an A4 page in HTML. The default is the current year for CSV, and the current month for HTML.',
  )
    .addOption(
      new Option('--format <format>', 'output format').choices(['csv', 'html']).default('csv'),
    )
    .option('--year <year>', 'Gregorian year, for CSV', parseYearOption)
    .addOption(
      new Option('--month <month>', 'Gregorian month, such as 2027-02')
        .argParser((text) => parseMonthOption('gregorian', text))
        .conflicts('year'),
    )
    .addOption(
      new Option('--hijri-month <month>', 'Hijri month, such as 1448-09 for Ramadan')
        .argParser((text) => parseMonthOption('hijri', text))
        .conflicts(['year', 'month']),
    )
    .addOption(
      new Option('--language <code>', 'language of the page, by default de').choices(LANGUAGES),
    )
    .addOption(
      new Option('--clock <hours>', 'clock format of the page, by default 24').choices([
        '12',
        '24',
      ]),
    )
    .action(printTimetable),
);
