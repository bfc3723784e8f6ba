import { PALETTES } from '@/theme/palettes';

import type { LogoMetrics } from './measureLogo';
import { CANVAS_SIZE } from './renderSvg';

export interface Icon {
  fileName: string;
  sizePixels: number;
  fragment: string;
}

const { header, headerEnd } = PALETTES.light;
const CENTER = CANVAS_SIZE / 2;

function formatSquare(fill: string): string {
  return `<rect width="100%" height="100%" fill="${fill}" />`;
}

const GREEN_BACKGROUND = `
  <linearGradient id="icon-background" x2="0" y2="1">
    <stop stop-color="${headerEnd}" /><stop offset="1" stop-color="${header}" />
  </linearGradient>
  ${formatSquare('url(#icon-background)')}`;

/**
 * Android reads only the alpha channel of a monochrome icon. The result is white where fragment
 * differs from backgroundColor, so the details of a filled logo remain.
 */
function formatSilhouette(fragment: string, backgroundColor: string): string {
  return `
    <filter id="icon-silhouette" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
      <feFlood flood-color="${backgroundColor}" result="background" />
      <feComposite in="SourceGraphic" in2="background" />
      <feBlend in2="background" mode="difference" />
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  3 3 3 0 -1" />
    </filter>
    <g filter="url(#icon-silhouette)">${fragment}</g>`;
}

/** Returns each image that app.json, the More tab and the Google Play listing need. */
export function listIcons(logoFragment: string, metrics: LogoMetrics): Icon[] {
  const { centerX, centerY, size, backgroundColor } = metrics;

  /** Centers the logo in a square or a circle whose size is percent of the image. */
  function fitLogo(shape: keyof LogoMetrics['size'], percent: number): string {
    const transform = `translate(${CENTER} ${CENTER}) scale(${percent / size[shape]}) translate(${-centerX} ${-centerY})`;
    return `<g transform="${transform}">${logoFragment}</g>`;
  }

  const background = backgroundColor ? formatSquare(backgroundColor) : GREEN_BACKGROUND;
  const squareIcon = background + fitLogo('square', 72);
  // Android's launcher masks keep only a central circle of 61% of an adaptive icon.
  const adaptiveLogo = fitLogo('circle', 54);
  // The splash screen is green, so a logo that needs another color is shown on a disc.
  const splashLogo = backgroundColor
    ? `<clipPath id="icon-disc"><circle cx="50%" cy="50%" r="50%" /></clipPath>
       <g clip-path="url(#icon-disc)">${background}${fitLogo('circle', 84)}</g>`
    : fitLogo('circle', 92);

  return [
    { fileName: 'icon.png', sizePixels: 1024, fragment: squareIcon },
    { fileName: 'play-store-icon.png', sizePixels: 512, fragment: squareIcon },
    { fileName: 'logo.png', sizePixels: 192, fragment: background + fitLogo('circle', 80) },
    { fileName: 'adaptive-icon.png', sizePixels: 1024, fragment: adaptiveLogo },
    { fileName: 'adaptive-background.png', sizePixels: 1024, fragment: background },
    { fileName: 'splash-icon.png', sizePixels: 1024, fragment: splashLogo },
    {
      fileName: 'monochrome-icon.png',
      sizePixels: 1024,
      fragment: formatSilhouette(adaptiveLogo, backgroundColor ?? header),
    },
    {
      fileName: 'notification-icon.png',
      sizePixels: 96,
      fragment: formatSilhouette(fitLogo('square', 92), backgroundColor ?? header),
    },
  ];
}
