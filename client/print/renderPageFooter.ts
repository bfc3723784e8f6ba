import { listMonthNotes } from '@/i18n/month/listMonthNotes';
import { addDays } from '@/lib/time/isoDate';
import { getDstOffsetMinutes } from '@/lib/time/timezone';

import { html, type Markup } from './html';
import type { MonthPage, PageRow } from './MonthPage';
import { HOLIDAY_MARK } from './ornaments';

function renderEntry(term: string, description: string): Markup {
  return html`<dt>${term}</dt>
    <dd>${description}</dd>`;
}

function formatRowDate({ localizer }: MonthPage, row: PageRow): string {
  return localizer.t('calendar.dayAndMonth', {
    day: row.gregorianDay,
    month: row.gregorianMonthName,
  });
}

function renderJumaList(page: MonthPage): Markup {
  const { t } = page.localizer;
  const [firstTimes, ...otherTimes] = new Set(page.rows.flatMap((row) => row.jumaTimes ?? []));
  const entries =
    firstTimes && otherTimes.length === 0
      ? renderEntry(t('month.page.everyFriday'), firstTimes)
      : page.rows.map(
          (row) => row.jumaTimes && renderEntry(formatRowDate(page, row), row.jumaTimes),
        );
  return html`<section>
    <h3>${t('prayers.juma')}</h3>
    <dl>${entries}</dl>
  </section>`;
}

function renderHolidayList(page: MonthPage): Markup | null {
  const entries = page.rows.flatMap((row) =>
    row.holidayText === null ? [] : renderEntry(formatRowDate(page, row), row.holidayText),
  );
  if (entries.length === 0) return null;
  return html`<section>
    <h3>${HOLIDAY_MARK} ${page.localizer.t('month.page.holidays')}</h3>
    <dl>${entries}</dl>
  </section>`;
}

function formatClockChangeNote(page: MonthPage): string | null {
  const { timezone } = page.config;
  const initialOffsetMinutes = getDstOffsetMinutes(addDays(page.month.first, -1), timezone);
  const row = page.rows.find(
    ({ day }) => getDstOffsetMinutes(day.date, timezone) !== initialOffsetMinutes,
  );
  return row
    ? page.localizer.t('month.page.clockChange', { date: formatRowDate(page, row) })
    : null;
}

/** The page bears the mosque's name, so it says when a member has moved the Hijri dates. */
function formatAdjustmentNote({ localizer, calendar }: MonthPage): string | null {
  if (calendar.hijriAdjust === 0) return null;
  const adjustment = localizer.formatSignedNumber(calendar.hijriAdjust);
  return localizer.t('month.page.hijriAdjustment', { adjustment });
}

export function renderPageFooter(page: MonthPage): Markup {
  const iqamaCells = page.rows
    .flatMap(({ iqamas }) => Object.values(iqamas))
    .filter((cell) => cell !== null);
  const notes = [
    ...listMonthNotes(page.localizer, page.rows, iqamaCells),
    formatClockChangeNote(page),
    formatAdjustmentNote(page),
  ];
  return html`<footer>
    <div class="lists">${renderJumaList(page)} ${renderHolidayList(page)}</div>
    ${notes.map((note) => note && html`<p>${note}</p>`)}
  </footer>`;
}
