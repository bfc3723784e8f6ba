import { expect, test } from '@playwright/test';

import { openPreview } from './preview';

function loadStoredValues(page) {
  return page.evaluate(() =>
    ['prayerLogs', 'preferences', 'reminderSettings'].map((name) =>
      JSON.parse(localStorage.getItem(`munara.${name}`)),
    ),
  );
}

test('a downloaded backup gives a fresh install the same log and settings', async ({
  page,
  browser,
}) => {
  await openPreview(page);
  await page.getByRole('switch', { name: 'Asr reminder' }).click();
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await page.getByRole('checkbox', { name: 'Fajr' }).click();
  await page.getByRole('switch', { name: 'Excused day' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByText('24-hour clock').click();
  await page.getByRole('button', { name: 'Save a backup' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Choose where to save' }).click();

  const newPage = await browser.newPage();
  await openPreview(newPage);
  await newPage.getByRole('tab', { name: 'More' }).click();
  const fileChooser = newPage.waitForEvent('filechooser');
  await newPage.getByRole('button', { name: 'Restore a backup' }).click();
  await (await fileChooser).setFiles(await (await download).path());
  await newPage.getByRole('button', { name: 'Restore', exact: true }).click();
  await newPage.getByRole('button', { name: 'OK', exact: true }).click();

  expect(await loadStoredValues(newPage)).toEqual(await loadStoredValues(page));
});
