import type { Page } from '@playwright/test';

import { TEXT_VARIANTS } from '@/theme/typography';

/** A browser has no system font scale, so this enlarges each text variant as a phone would. */
export async function applyFontScale(page: Page, fontScale: number) {
  const rules = Object.values(TEXT_VARIANTS).map(
    ({ style: { fontFamily, fontSize, lineHeight }, maxFontScale }) => {
      const scale = Math.min(fontScale, maxFontScale);
      return `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
    },
  );
  await page.addStyleTag({ content: rules.join('') });
}

/** Returns a description of each visible text that overflows, breaks in a word or is a raw key. */
export function listTextViolations(page: Page) {
  return page.evaluate(() => {
    function listLineBoxes(node, start, end) {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    const violations = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element.checkVisibility() || getComputedStyle(element).textOverflow === 'ellipsis') {
        continue;
      }
      if (/{{|undefined|NaN|^[a-z]+\.[a-zA-Z.]+$/.test(node.data)) {
        violations.push(`untranslated: ${node.data}`);
      }

      // A web address may break anywhere.
      if (node.data.includes('https://')) continue;
      const bounds = element.getBoundingClientRect();
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}:]+/gu)) {
        const boxes = listLineBoxes(node, index, index + word.length);
        if (new Set(boxes.map(({ top }) => Math.round(top / 8))).size > 1) {
          violations.push(`broken: ${word}`);
        }
        if (
          boxes.some(
            ({ left, right }) =>
              left < Math.max(0, bounds.left) - 1 || right > Math.min(innerWidth, bounds.right) + 1,
          )
        ) {
          violations.push(`overflowing: ${word}`);
        }
      }
    }
    return violations;
  });
}

/** Returns the label of each visible control that is below 44 points; a radio may be 40 wide. */
export function listSmallTargets(page: Page) {
  return page
    .locator('[role=button], [role=tab], [role=switch], [role=checkbox], [role=radio], input')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.checkVisibility())
        // The row around a Switch toggles it too.
        .filter((element) => !element.matches('input[role=switch]'))
        .filter(
          ({ offsetWidth, offsetHeight, role }) =>
            offsetHeight < 44 || offsetWidth < (role === 'radio' ? 40 : 44),
        )
        .map(({ ariaLabel }) => `too small: ${ariaLabel}`),
    );
}
