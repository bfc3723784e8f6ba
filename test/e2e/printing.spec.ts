import { expect, type Page, test } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { createTranslator } from '@/i18n/createTranslator';
import { LANGUAGES } from '@/lib/languages';
import { createMonthPage } from '@test/createMonthPage';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { openPreview } from './preview';
import appJson from '../../app.json';

const MM_PER_POINT = 25.4 / 72;
const A4_MM = [210, 297];
const A4_PIXELS = { width: 794, height: 1123 };

// Every column, list and note that a page can have, under a name of three lines.
const FULL_CONFIG = createTestConfig(
  {
    name: 'Islamska zajednica Bošnjaka u Njemačkoj – Islamisches Kulturzentrum der Bosniaken e. V.',
    address: 'Hinterhaus, Eingang über den Hof, Bürgermeister-Mustermann-Straße 123, 10999 Berlin',
    iqamaRules: { fajr: 20, dhuhr: 10, asr: 10, maghrib: 5, isha: 10 },
    jumaTime: 15,
    additionalJumaTimes: [60, 105],
  },
  { '2025-03-02': TIMETABLE_DAY, '2026-03-03': { ...TIMETABLE_DAY, isha: '00:10' } },
);
// March has the most notes, and October 2027 has five Fridays and the longest Hijri month name.
const FULL_PAGES = [
  { monthId: { system: 'hijri', year: 1448, month: 9 }, clock24: true },
  { monthId: { system: 'gregorian', year: 2027, month: 3 }, clock24: false },
  { monthId: { system: 'gregorian', year: 2027, month: 10 }, clock24: true },
];

/** Saves the PDF for inspection, and returns the width and height of each of its pages in mm. */
async function printPdf(page: Page, fileName: string) {
  const path = `test-results/printed/${fileName}.pdf`;
  const pdf = await PDFDocument.load(await page.pdf({ path, preferCSSPageSize: true }));
  return pdf
    .getPages()
    .map((pdfPage) =>
      [pdfPage.getWidth(), pdfPage.getHeight()].map((points) => Math.round(points * MM_PER_POINT)),
    );
}

/** Returns how many pixels the table and the footer extend into the page's margins. */
async function measureOverflow(page: Page) {
  await page.setViewportSize(A4_PIXELS);
  return page.evaluate(() => {
    const [main, header, table, footer] = ['main', 'header', 'table', 'footer'].map((selector) =>
      document.querySelector(selector).getBoundingClientRect(),
    );
    return {
      width: Math.round(Math.max(0, table.width - header.width)),
      height: Math.round(Math.max(0, footer.bottom - main.bottom)),
    };
  });
}

for (const language of LANGUAGES) {
  for (const { monthName, now, dayCount } of [
    { monthName: 'Ramadan 1448', now: '2027-02-15T10:00:00Z', dayCount: 29 },
    { monthName: 'July 2027', now: '2027-07-15T10:00:00Z', dayCount: 31 },
  ]) {
    test(`the month table prints ${monthName} to one A4 page in ${language}`, async ({ page }) => {
      const t = createTranslator(language, appJson.expo.name);
      await openPreview(page, language, { now });
      await page.getByRole('button', { name: t('month.title') }).click();

      const popupPromise = page.waitForEvent('popup');
      await page
        .getByRole('button', { name: t('month.page.print') })
        .first()
        .click();
      const popup = await popupPromise;

      await expect(popup.locator('tbody tr')).toHaveCount(dayCount);
      expect(await printPdf(popup, `${language} ${monthName}`)).toEqual([A4_MM]);
    });
  }

  for (const { monthId, clock24 } of FULL_PAGES) {
    const name = `${language} ${monthId.year}-${monthId.month}`;
    test(`the fullest page keeps its margins in a wide font: ${name}`, async ({ page }) => {
      await page.setContent(
        createMonthPage({ config: FULL_CONFIG, monthId, language, clock24, hijriAdjust: 1 }),
      );

      await page.addStyleTag({ content: 'main, table { font-family: "DejaVu Sans", Verdana; }' });

      expect(await printPdf(page, `${name} full`)).toEqual([A4_MM]);
      expect(await measureOverflow(page)).toEqual({ width: 0, height: 0 });
    });
  }
}

test('the page also fits US Letter', async ({ page }) => {
  await page.setContent(createMonthPage());

  await page.addStyleTag({ content: '@page { size: letter; }' });

  expect(await printPdf(page, 'letter')).toEqual([[216, 279]]);
});

test('a name of any length stays on one page', async ({ page }) => {
  await page.setContent(
    createMonthPage({ config: createTestConfig({ name: 'Name'.repeat(500) }) }),
  );

  expect(await printPdf(page, 'long name')).toEqual([A4_MM]);
});

test("npm's banner before the page takes no space", async ({ page }) => {
  await page.setContent(`\n> timetable:print\n> tsx printTimetable.ts\n\n${createMonthPage()}`);

  expect(await page.locator('main').boundingBox()).toMatchObject({ y: 0 });
});
