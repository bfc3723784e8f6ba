import { expect, test } from '@playwright/test';

import { createTranslator } from '@/i18n/createTranslator';
import { LANGUAGES } from '@/lib/languages';

import { applyFontScale, listSmallTargets, listTextViolations } from './layoutChecks';
import { openPreview } from './preview';

const SARAJEVO_IN_RAMADAN = { location: '43.8563,18.4131', now: '2027-02-12T16:00:00+01:00' };

async function reloadWithParameters(page, parameters) {
  const url = new URL(page.url());
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  await page.goto(url.href);
}

test('the Qibla follows a flight from Berlin to New York', async ({ page }) => {
  await openPreview(page, 'en', { location: '52.52,13.405', now: '2027-01-07T08:00:00Z' });
  await page.getByRole('tab', { name: 'Qibla' }).click();
  await expect(page.getByText('137°', { exact: true })).toBeVisible();

  await reloadWithParameters(page, { location: '40.7128,-74.006', now: '2027-01-07T20:00:00Z' });
  await page.getByRole('tab', { name: 'Qibla' }).click();

  await expect(page.getByText('58°', { exact: true })).toBeVisible();
});

test("in Sarajevo Today leads to Sarajevo's Iftar", async ({ page }) => {
  await openPreview(page, 'en', SARAJEVO_IN_RAMADAN);

  await page.getByRole('button', { name: 'Not local' }).click();

  await expect(page.getByLabel('Maghrib, 17:12, Iftar, Next prayer')).toBeInViewport({ ratio: 1 });
});

test('a reload that changes only the location is a move', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('tab', { name: 'Qibla' }).click();
  await expect(page.getByText('137°', { exact: true })).toBeVisible();

  await reloadWithParameters(page, { location: '43.8563,18.4131' });

  await expect(page.getByRole('button', { name: 'Not local' })).toBeVisible();
});

for (const language of LANGUAGES) {
  test(`the local times have no layout violation in ${language} at 320x568 with font scale 2`, async ({
    page,
  }) => {
    const t = createTranslator(language, '');
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page, language, SARAJEVO_IN_RAMADAN);
    await applyFontScale(page, 2);

    await page.getByRole('tab', { name: t('tabs.qibla') }).click();
    await page.getByRole('button', { name: t('travel.title'), exact: true }).click();

    await expect(page.getByRole('group')).toHaveCount(12);
    expect([...(await listTextViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });
}
