import { expect, test } from '@playwright/test';

import { LANGUAGES } from '@/lib/languages';

import { applyFontScale, listSmallTargets, listTextViolations } from './layoutChecks';
import { listNavigationSteps } from './navigationSteps';
import { openPreview } from './preview';

const DISPLAYS = [
  { width: 390, height: 844, fontScale: 1 },
  { width: 320, height: 568, fontScale: 1 },
  { width: 320, height: 568, fontScale: 2 },
];

/** Opens a mosque with a long name at 390x844, with a notch and a home bar. */
async function openWithSafeAreas(page, language, now) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await openPreview(page, language, { mosque: 'stuttgart', now });
}

for (const language of LANGUAGES) {
  for (const { width, height, fontScale } of DISPLAYS) {
    test(`no screen has a layout violation in ${language} at ${width}x${height} with font scale ${fontScale}`, async ({
      page,
    }) => {
      await page.setViewportSize({ width, height });
      // Sunrise, which has the longest name, is next, and Fajr's iqama is pending.
      await openPreview(page, language, { now: '2027-01-08T06:15:00+01:00' });
      await applyFontScale(page, fontScale);
      const violations = new Set();

      for (const { screenName, control } of listNavigationSteps(page, language)) {
        await control.click();
        if (!screenName) continue;
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await page.screenshot({
          path: `test-results/screens/${language}-${width}-${fontScale}/${screenName}.png`,
          animations: 'disabled',
        });
        [...(await listTextViolations(page)), ...(await listSmallTargets(page))].forEach(
          (violation) => violations.add(violation),
        );
      }

      expect([...violations]).toEqual([]);
    });
  }

  for (const [dayName, now] of [
    ['an ordinary day', '2027-01-07T13:00+01:00'],
    ['a Friday before dawn', '2027-01-15T05:00+01:00'],
  ]) {
    test(`in ${language} the six rows and the next event fit on ${dayName}`, async ({ page }) => {
      await openWithSafeAreas(page, language, now);

      await expect(page.getByRole('button', { name: /Totengebet/ })).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('group').nth(5)).toBeInViewport({ ratio: 1 });
    });
  }

  test(`in ${language} the Eid prayer is visible on the morning of Eid`, async ({ page }) => {
    await openWithSafeAreas(page, language, '2027-03-09T06:55+01:00');

    await expect(page.getByRole('button', { name: /Festgebet/ })).toBeInViewport({ ratio: 1 });
  });
}

test("the tracker's ring and five rows fit 390x844", async ({ page }) => {
  await openPreview(page);

  await page.getByRole('tab', { name: 'Tracker' }).click();

  await expect(page.getByRole('img', { name: '0 of 5 prayers' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('checkbox', { name: 'Isha' })).toBeInViewport({ ratio: 1 });
});
