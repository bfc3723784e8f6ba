import type { Localizer } from '@/i18n/createLocalizer';
import { listStartColumns, type StartColumn } from '@/i18n/month/listStartColumns';
import type { StartCell, TimeCell } from '@/i18n/month/MonthRow';
import { OBLIGATORY_PRAYERS, type ObligatoryPrayer, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';

import { html, type Markup } from './html';
import type { IqamaCell, MonthPage, PageRow } from './MonthPage';
import { HOLIDAY_MARK } from './ornaments';

function renderStartHeading({ heading, fastingHeading }: StartColumn): Markup {
  return fastingHeading
    ? html`<th class="start fasting"><b>${fastingHeading}</b> ${heading}</th>`
    : html`<th class="start">${heading}</th>`;
}

function renderHeadings({ localizer, rows }: MonthPage, iqamaPrayers: ObligatoryPrayer[]): Markup {
  const { t } = localizer;
  const groupHeadings = html`<tr>
    <th colspan="3"></th>
    <th colspan="${String(PRAYER_KEYS.length)}">${t('month.page.startColumns')}</th>
    <th colspan="${String(iqamaPrayers.length)}" class="iqamas">${t('month.page.iqamaColumns')}</th>
  </tr>`;
  return html`${iqamaPrayers.length > 0 && groupHeadings}
    <tr>
      <th class="date" colspan="2">${t('month.page.dateColumn')}</th>
      <th class="date">${t('month.hijriColumn')}</th>
      ${listStartColumns(localizer, rows).map(renderStartHeading)}
      ${iqamaPrayers.map((prayer) => html`<th class="iqama">${t(`prayers.${prayer}`)}</th>`)}
    </tr>`;
}

/** The page's title names the month of one calendar system, and each row that of the other. */
function renderDateCells({ month }: MonthPage, row: PageRow): Markup {
  const isHijriMonth = month.system === 'hijri';
  return html`<td class="date weekday">${row.weekday}</td>
    <td class="date">
      <b>${row.gregorianDay}</b> ${isHijriMonth && row.gregorianMonthName}
      ${row.sourceNote && row.sourceNote.mark}
    </td>
    <td class="date hijri">
      <b>${row.hijriDay}</b> ${!isHijriMonth && row.hijriMonthName}
      ${row.holidayText !== null && HOLIDAY_MARK}
    </td>`;
}

function renderTime({ formatSignedNumber }: Localizer, { text, dayOffset }: TimeCell): Markup {
  // bdi keeps the sign from joining the offset to the minutes as one Arabic number.
  const mark = dayOffset !== 0 && html` <sup><bdi>${formatSignedNumber(dayOffset)}</bdi></sup>`;
  return html`${text}${mark}`;
}

function renderStartCell(localizer: Localizer, cell: StartCell): Markup {
  const className = cell.fastingLabel ? 'start fasting' : 'start';
  return html`<td class="${className}">${renderTime(localizer, cell)}</td>`;
}

function renderIqamaCell(localizer: Localizer, cell: IqamaCell | null): Markup {
  const className = cell?.kind === 'juma' ? 'iqama juma' : 'iqama';
  return html`<td class="${className}">${cell ? renderTime(localizer, cell) : '–'}</td>`;
}

/** The iqamas are a block of their own, so none is beside the end of Suhur or Iftar. */
export function renderPageTable(page: MonthPage): Markup {
  const { localizer, rows } = page;
  const iqamaPrayers = OBLIGATORY_PRAYERS.filter((prayer) =>
    rows.some(({ iqamas }) => iqamas[prayer]?.kind === 'iqama'),
  );

  function renderRow(row: PageRow): Markup {
    return html`<tr class="${row.jumaTimes !== null && 'friday'}">
      ${renderDateCells(page, row)}
      ${PRAYER_KEYS.map((prayer) => renderStartCell(localizer, row.starts[prayer]))}
      ${iqamaPrayers.map((prayer) => renderIqamaCell(localizer, row.iqamas[prayer]))}
    </tr>`;
  }

  return html`<table>
    <thead>
      ${renderHeadings(page, iqamaPrayers)}
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
