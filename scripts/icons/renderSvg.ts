import { type RenderedImage, Resvg } from '@resvg/resvg-js';

/** The side of the square in which every SVG fragment of this directory is drawn. */
export const CANVAS_SIZE = 100;

export function renderSvg(fragment: string, sizePixels: number): RenderedImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${fragment}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePixels },
    font: { loadSystemFonts: false },
  }).render();
}

/** Returns an SVG fragment that fits png into the canvas and keeps its aspect ratio. */
export function formatPngFragment(png: Buffer): string {
  return `<image width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" href="data:image/png;base64,${png.toString('base64')}" />`;
}
