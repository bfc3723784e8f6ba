import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { createConfigDirectory } from '@test/staffCommands';

import { listIcons } from './listIcons';
import { loadLogo } from './loadLogo';
import { measureLogo } from './measureLogo';
import { renderSvg } from './renderSvg';

const TRANSPARENT = '00000000';
const WHITE = 'ffffffff';
const YELLOW = 'ffcc00ff';
const BLUE = '000080ff';

function createSvg(attributes, content) {
  return `<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
}

/** Returns the RGBA color at each point of the icon, with coordinates in percent. */
function sampleIcon(logoContent, fileName, ...points) {
  const { fragment } = loadLogo(
    path.join(createConfigDirectory({}, { logo: logoContent }), 'logo'),
  );
  const icon = listIcons(fragment, measureLogo(fragment)).find(
    (entry) => entry.fileName === fileName,
  );
  const { pixels } = renderSvg(icon.fragment, 100);
  return points.map(([x, y]) =>
    pixels
      .readUInt32BE((y * 100 + x) * 4)
      .toString(16)
      .padStart(8, '0'),
  );
}

const CORNER_DISC_SVG = createSvg(
  'width="1500" height="600"',
  '<circle cx="300" cy="200" r="150" fill="#fc0"/>',
);
const BADGE_SVG = createSvg(
  'viewBox="0 0 100 100"',
  '<circle cx="50" cy="50" r="50" fill="navy"/><circle cx="50" cy="50" r="15" fill="white"/>',
);

test.each([
  [
    'a 512-pixel SVG',
    createSvg('width="512" height="512"', '<circle cx="256" cy="256" r="256" fill="#fc0"/>'),
  ],
  [
    'an SVG with a fractional size',
    createSvg('viewBox="-.7 -.7 1.4 1.4"', '<circle r=".7" fill="#fc0"/>'),
  ],
  ['a wide SVG with margins', CORNER_DISC_SVG],
  ['a wide PNG with margins', new Resvg(CORNER_DISC_SVG).render().asPng()],
])("a disc in %s is centered within the launcher's safe zone", (_, logoContent) => {
  const innerColors = sampleIcon(
    logoContent,
    'adaptive-icon.png',
    [25, 50],
    [74, 50],
    [50, 25],
    [50, 74],
  );
  const outerColors = sampleIcon(
    logoContent,
    'adaptive-icon.png',
    [19, 50],
    [80, 50],
    [50, 19],
    [50, 80],
  );

  expect(new Set(innerColors)).toEqual(new Set([YELLOW]));
  expect(new Set(outerColors)).toEqual(new Set([TRANSPARENT]));
});

test("the corners of a square logo stay within the launcher's round safe zone", () => {
  const logo = createSvg('viewBox="0 0 64 64"', '<rect width="64" height="64" fill="#fc0"/>');

  expect(sampleIcon(logo, 'adaptive-icon.png', [33, 33], [27, 27])).toEqual([YELLOW, TRANSPARENT]);
});

test('a dark logo gets a white disc on the green splash screen', () => {
  expect(sampleIcon(BADGE_SVG, 'splash-icon.png', [2, 2], [3, 50], [20, 50])).toEqual([
    TRANSPARENT,
    WHITE,
    BLUE,
  ]);
});

test('a light logo gets no disc on the splash screen', () => {
  expect(sampleIcon(CORNER_DISC_SVG, 'splash-icon.png', [1, 50])).toEqual([TRANSPARENT]);
});

test('the background of an opaque logo fills the icon', () => {
  const logo = createSvg(
    'viewBox="0 0 100 100"',
    '<rect width="100" height="100" fill="navy"/><circle cx="50" cy="50" r="48" fill="#fc0"/>',
  );

  expect(sampleIcon(logo, 'icon.png', [0, 0], [50, 50])).toEqual([BLUE, YELLOW]);
});

test('an opaque logo without a uniform background is kept whole', () => {
  const logo = createSvg(
    'viewBox="0 0 100 100"',
    '<rect width="100" height="100" fill="navy"/><rect x="50" width="50" height="100" fill="#fc0"/>',
  );

  expect(sampleIcon(logo, 'icon.png', [45, 50], [55, 50])).toEqual([BLUE, YELLOW]);
});

test('the notification icon is white and keeps the inner details of a filled logo', () => {
  expect(sampleIcon(BADGE_SVG, 'notification-icon.png', [2, 2], [20, 50], [50, 50])).toEqual([
    TRANSPARENT,
    WHITE,
    TRANSPARENT,
  ]);
});

test('a white logo with a dark detail does not get a white background', () => {
  const logo = createSvg(
    'viewBox="0 0 100 100"',
    '<circle cx="50" cy="50" r="50" fill="white"/><circle cx="50" cy="50" r="15" fill="navy"/>',
  );

  expect(sampleIcon(logo, 'icon.png', [0, 0])).not.toEqual([WHITE]);
});
