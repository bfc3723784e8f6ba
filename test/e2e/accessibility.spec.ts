import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { listNavigationSteps } from './navigationSteps';
import { openPreview } from './preview';

// These concern keyboard focus in a browser, which a phone's navigators and scroll views manage.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no screen violates WCAG A or AA in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openPreview(page);
    await page.addStyleTag({ content: '* { animation-duration: 1ms !important }' });

    for (const { screenName, control } of listNavigationSteps(page, 'en')) {
      await control.click();
      if (!screenName) continue;
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .disableRules(BROWSER_ONLY_RULES)
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screenName,
        )
        .toEqual([]);
    }
  });
}

test("with reduced motion the tracker's ring shows no intermediate position", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);
  await page.getByRole('tab', { name: 'Tracker' }).click();
  const arc = page.locator('circle[stroke-dasharray]').first();
  const observedOffsets = await arc.evaluateHandle((element) => {
    const offsets = new Set([element.getAttribute('stroke-dashoffset')]);
    new MutationObserver(() => offsets.add(element.getAttribute('stroke-dashoffset'))).observe(
      element,
      { attributes: true },
    );
    return offsets;
  });

  await page.getByRole('checkbox', { name: 'Fajr' }).click();

  await expect(arc).toHaveAttribute('stroke-dashoffset', /^567\.99/);
  expect(await observedOffsets.evaluate(({ size }) => size)).toBe(2);
});
