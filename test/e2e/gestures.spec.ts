import { expect, test } from '@playwright/test';

import { openPreview } from './preview';

/** Stops the page's timers, so the second tap is within the guard on a machine of any speed. */
async function tapTwice(page, control, secondControl) {
  await control.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await control.dispatchEvent('click');
  const { x, y, width, height } = await secondControl.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openPreview(page);
});

test('the second tap of a double tap does not select in the sheet that opens', async ({ page }) => {
  await page.getByRole('tab', { name: 'More' }).click();

  await tapTwice(
    page,
    page.getByRole('button', { name: 'Hijri date adjustment' }),
    page.getByRole('radio', { name: '(−2)' }),
  );

  await expect(page.getByRole('radio', { name: '29 Rajab (0)' })).toBeChecked();
});

test('the second tap of a double tap does not log a prayer on the screen that opens', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Tracker' }).click();
  const checkbox = page.getByRole('checkbox', { name: 'Asr', disabled: false });

  await tapTwice(page, page.getByRole('button', { name: 'Add yesterday' }), checkbox);

  await expect(checkbox).not.toBeChecked();
});

test('the second tap of a double tap does not reach a tab under the sheet that closes', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Choose a date' }).click();

  await tapTwice(
    page,
    page.getByRole('button', { name: 'Close' }),
    page.getByRole('tab', { name: 'Qibla' }),
  );

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Today');
});

test('two quick taps on an arrow step two days', async ({ page }) => {
  await page.getByRole('button', { name: 'Next day' }).dblclick();

  await expect(page.getByText('Saturday, 9 January 2027')).toBeVisible();
});

for (const [direction, distance, expectedCount] of [
  ['down', 120, 0],
  ['up', -120, 1],
] as const) {
  test(`a swipe ${direction} on a sheet's handle leaves ${expectedCount} sheets open`, async ({
    page,
  }) => {
    await page.getByRole('button', { name: 'Choose a date' }).click();
    const title = page.getByRole('heading', { name: 'Choose a date' });
    await title.hover();
    const handleY = (await title.boundingBox()).y - 12;

    await page.mouse.move(195, handleY);
    await page.mouse.down();
    await page.mouse.move(195, handleY + distance, { steps: 6 });
    await page.mouse.up();

    await expect(title).toHaveCount(expectedCount);
  });
}
