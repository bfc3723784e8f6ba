import type { Icon } from './listIcons';
import { formatPngFragment, renderSvg } from './renderSvg';

const MIN_RENDER_SIZE_PIXELS = 1024;

/** resvg drops thin lines when it shrinks a bitmap by much, so a small icon is halved in steps. */
export function renderIcon({ fragment, sizePixels }: Icon): Buffer {
  let currentSize = sizePixels;
  while (currentSize < MIN_RENDER_SIZE_PIXELS) currentSize *= 2;

  let png = renderSvg(fragment, currentSize).asPng();
  while (currentSize > sizePixels) {
    currentSize /= 2;
    png = renderSvg(formatPngFragment(png), currentSize).asPng();
  }
  return png;
}
