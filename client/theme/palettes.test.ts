import { PALETTES } from './palettes';

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'mutedSurface', 'greenTint', 'goldTint'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...NEUTRAL_BACKGROUNDS, 'count1', 'count2', 'count3', 'count4'],
  secondaryText: NEUTRAL_BACKGROUNDS,
  green: NEUTRAL_BACKGROUNDS,
  danger: ['background', 'surface'],
  surface: ['danger'],
  onGreen: ['header', 'headerEnd', 'highlight', 'button'],
  onHeaderSecondary: ['header', 'headerEnd'],
  onGold: ['gold'],
  gold: ['header', 'tabBar'],
  inactiveTab: ['tabBar'],
};

// Relative luminance as defined by WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))('in the %s palette', (_, palette) => {
  const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
    backgrounds.map((background) => [textColor, background]),
  );

  test.each(pairs)('%s on %s has a contrast of at least 4.5', (textColor, background) => {
    const luminances = [palette[textColor], palette[background]].map(calculateLuminance);

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
