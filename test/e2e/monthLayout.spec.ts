import { expect, test } from '@playwright/test';

import { createTranslator } from '@/i18n/createTranslator';
import { LANGUAGES } from '@/lib/languages';

import { applyFontScale, listSmallTargets, listTextViolations } from './layoutChecks';
import { openPreview } from './preview';
import appJson from '../../app.json';

for (const language of LANGUAGES) {
  for (const clockHours of [12, 24]) {
    test(`Ramadan and the Hijri month list fit 320 points at font scale 2 in ${language} on the ${clockHours}-hour clock`, async ({
      page,
    }) => {
      const t = createTranslator(language, appJson.expo.name);
      await page.setViewportSize({ width: 320, height: 568 });
      await openPreview(page, language, { now: '2027-03-05T10:00:00Z', mosque: 'stuttgart' });
      await applyFontScale(page, 2);
      await page.getByRole('tab', { name: t('tabs.more') }).click();
      await page.getByRole('switch', { name: t('settings.clock24') }).setChecked(clockHours === 24);
      await page.getByRole('tab', { name: t('tabs.today') }).click();

      await page.getByRole('button', { name: t('month.title') }).click();
      await page.getByRole('button', { name: t('month.choose') }).click();

      await expect(page.getByRole('dialog')).toBeVisible();
      expect([...(await listTextViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
    });
  }
}

for (const height of [844, 1400]) {
  test(`the date picker keeps its height when the month list opens on a screen of height ${height}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 390, height });
    await openPreview(page);
    await page.getByRole('button', { name: 'Choose a date' }).click();
    const monthButton = page.getByRole('button', { name: 'Choose month and year' });
    await monthButton.click({ trial: true });
    const initialBounds = await monthButton.boundingBox();

    await monthButton.click();

    await expect(page.getByRole('radio', { name: 'December' })).toBeVisible();
    expect(await monthButton.boundingBox()).toEqual(initialBounds);
  });
}

for (const day of [7, 31]) {
  test(`on ${day} January the month table opens with that day in view`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page, 'en', { now: new Date(Date.UTC(2027, 0, day, 12)).toISOString() });

    await page.getByRole('button', { name: 'Monthly timetable' }).click();

    const row = page.getByRole('button', { name: new RegExp(`, ${day} January 2027, .*Fajr`) });
    await expect(row).toBeInViewport({ ratio: 1 });
  });
}
