import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '@/theme/palettes';

interface IconVariant {
  fileName: string;
  sizePixels: number;
  /** The height of the minaret as a percentage of the image. */
  markPercent: number;
  color: string;
  hasBackground?: boolean;
}

const { gold, onGreen: white, header, headerEnd } = PALETTES.light;

// Android's launcher masks keep only the central 61% of an adaptive icon.
const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', sizePixels: 1024, markPercent: 74, color: gold, hasBackground: true },
  { fileName: 'logo.png', sizePixels: 192, markPercent: 70, color: gold, hasBackground: true },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markPercent: 52, color: gold },
  { fileName: 'monochrome-icon.png', sizePixels: 1024, markPercent: 52, color: white },
  { fileName: 'splash-icon.png', sizePixels: 1024, markPercent: 90, color: gold },
  { fileName: 'notification-icon.png', sizePixels: 96, markPercent: 94, color: white },
];

const BACKGROUND = `
  <linearGradient id="green" x2="0" y2="1">
    <stop stop-color="${headerEnd}" /><stop offset="1" stop-color="${header}" />
  </linearGradient>
  <rect width="100" height="100" fill="url(#green)" />`;

function renderIcon(
  markSvg: string,
  { sizePixels, markPercent, color, hasBackground }: IconVariant,
): Buffer {
  const margin = (100 - markPercent) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${color}">
      ${hasBackground ? BACKGROUND : ''}
      <g transform="translate(${margin} ${margin}) scale(${markPercent / 100})">${markSvg}</g>
    </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePixels } }).render().asPng();
}

const minaretSvg = readFileSync('assets/minaret.svg', 'utf8');
for (const variant of VARIANTS) {
  writeFileSync(`assets/${variant.fileName}`, renderIcon(minaretSvg, variant));
}
