import { formatMonthHeading } from '@/i18n/month/formatMonthHeading';

import { html } from './html';
import { listPageRows } from './listPageRows';
import type { MonthPageOptions } from './MonthPage';
import { EMBLEM } from './ornaments';
import { PAGE_STYLES } from './pageStyles';
import { renderPageFooter } from './renderPageFooter';
import { renderPageTable } from './renderPageTable';

/** Returns a month's timetable as an HTML document of one A4 page, which loads no other file. */
export function formatMonthPage(options: MonthPageOptions): string {
  const { localizer, config, calendar, month } = options;
  const { t, language, textDirection, joinCaption } = localizer;
  const { title, subtitle } = formatMonthHeading(localizer, calendar, month);
  const page = { ...options, rows: listPageRows(options) };

  return html`<!doctype html>
    <html lang="${language}" dir="${textDirection}">
      <head>
        <meta charset="utf-8" />
        <title>${joinCaption([title, config.name])}</title>
        <style>
          ${PAGE_STYLES}
        </style>
      </head>
      <body>
        <main>
          <header>
            ${EMBLEM}
            <div class="mosque">
              <h1><bdi>${config.name}</bdi></h1>
              <p><bdi>${config.address}</bdi></p>
            </div>
            <div class="month">
              <p><b>${t('month.page.title')}</b></p>
              <h2>${title}</h2>
              <p>${subtitle}</p>
            </div>
          </header>
          ${renderPageTable(page)} ${renderPageFooter(page)}
        </main>
      </body>
    </html>`.source;
}
