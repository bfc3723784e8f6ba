import { expect, test } from '@playwright/test';

import { listNavigationSteps } from './navigationSteps';
import { openPreview } from './preview';

test('acceptance check 6, tracker entry: Fajr and Dhuhr give 2/5 across a reload', async ({
  page,
}) => {
  await openPreview(page, 'en', { now: '2027-01-07T13:00:00+01:00' });
  await page.getByRole('tab', { name: 'Tracker' }).click();

  await page.getByRole('checkbox', { name: 'Fajr' }).click();
  await page.getByRole('checkbox', { name: 'Dhuhr' }).click();
  await expect(page.getByRole('img', { name: '2 of 5 prayers' })).toContainText('2/5');
  await expect(page.getByRole('checkbox', { name: 'Asr' })).toBeDisabled();

  await page.reload();
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await expect(page.getByRole('button', { name: /^Today/ })).toContainText('2/5');
});

test('acceptance check 11, language: after the restart for Arabic the first tab is on the right', async ({
  page,
}) => {
  await openPreview(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();

  await page.getByRole('button', { name: 'إعادة التشغيل الآن' }).click();

  await expect(page.getByRole('tab', { name: 'اليوم', selected: true })).toHaveJSProperty(
    'offsetLeft',
    312,
  );
});

for (const [language, expectedDate] of [
  ['en', 'Friday, 8 January 2027'],
  ['ar', 'الأربعاء، ٦ يناير ٢٠٢٧'],
] as const) {
  test(`in ${language} a swipe to the left from 7 January shows ${expectedDate}`, async ({
    page,
  }) => {
    await openPreview(page, language);

    await page.getByRole('timer').hover();
    await page.mouse.move(260, 450);
    await page.mouse.down();
    await page.mouse.move(100, 450, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByText(expectedDate)).toBeVisible();
  });
}

test('the countdown rolls over at a prayer time on a running clock', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, 'en', { now: '2027-01-07T13:00:00+01:00' });

  await page.clock.fastForward('02:00:00');

  await expect(page.getByRole('heading', { name: 'Maghrib' })).toBeVisible();
});

test('a postal code resolves through the bundled table', async ({ page }) => {
  await openPreview(page, 'en', { location: 'denied' });
  await page.getByRole('tab', { name: 'Qibla' }).click();

  await page.getByRole('textbox').fill(' ٠١٠٦٧ ');
  await page.keyboard.press('Enter');

  await expect(page.getByText('01067 Dresden, Germany')).toBeVisible();
});

test('no screen sends a request to another host or logs an error', async ({ page, baseURL }) => {
  const violations = [];
  page.on(
    'request',
    (request) => request.url().startsWith(baseURL) || violations.push(request.url()),
  );
  page.on('console', (message) => message.type() === 'error' && violations.push(message.text()));
  await openPreview(page);

  for (const { control } of listNavigationSteps(page, 'en')) await control.click();

  expect(violations).toEqual([]);
});

test("the reminders do not depend on the phone's timezone", async ({ browser }) => {
  async function listReminders(timezoneId) {
    const page = await browser.newPage({ timezoneId });
    await openPreview(page, 'en', { now: '2027-03-26T23:30:00Z' });
    await page.getByRole('switch', { name: 'Fajr reminder' }).check();
    return page.evaluate(() => window.munara.services.reminderScheduler.listPending());
  }

  const berlinReminders = await listReminders('Europe/Berlin');

  expect(berlinReminders).toHaveLength(19);
  expect(await listReminders('America/Los_Angeles')).toEqual(berlinReminders);
});

for (const language of ['en', 'ar'] as const) {
  test(`in ${language} a heading of 90° puts Berlin's Kaaba marker 47° clockwise from the top`, async ({
    page,
  }) => {
    await openPreview(page, language, { heading: '90', location: '52.52,13.405' });

    await page.getByRole('tab').nth(2).click();

    async function measureMarkerDegrees() {
      const [marker, dial] = await Promise.all(
        [22, 136].map(async (radius) => {
          const { x, y, width, height } = await page.locator(`circle[r="${radius}"]`).boundingBox();
          return { x: x + width / 2, y: y + height / 2 };
        }),
      );
      return (Math.atan2(marker.x - dial.x, dial.y - marker.y) * 180) / Math.PI;
    }
    await expect.poll(measureMarkerDegrees).toBeCloseTo(46.7, 0);
  });
}
