import { CANVAS_SIZE, renderSvg } from './renderSvg';

/** The extent of a logo without its margins, in canvas units. */
export interface LogoMetrics {
  centerX: number;
  centerY: number;
  /** The side of the enclosing square and the diameter of the enclosing circle. */
  size: { square: number; circle: number };
  /** The color that the logo needs behind it, or null if the app's green suits it. */
  backgroundColor: string | null;
}

interface Pixel {
  x: number;
  y: number;
  red: number;
  green: number;
  blue: number;
}

interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

const SAMPLE_SIZE_PIXELS = 400;
const BYTES_PER_PIXEL = 4;
const MAX_CHANNEL = 255;
const MIN_VISIBLE_ALPHA = 64;
const MAX_SAME_COLOR_DISTANCE = 48;
const MIN_OPAQUE_FRACTION = 0.995;
const MAX_DARK_LUMA = 110;
const MIN_LIGHT_LUMA = 215;

function listVisiblePixels(fragment: string): Pixel[] {
  const bytes = renderSvg(fragment, SAMPLE_SIZE_PIXELS).pixels;
  const pixels: Pixel[] = [];
  for (let index = 0; index < SAMPLE_SIZE_PIXELS ** 2; index += 1) {
    const offset = index * BYTES_PER_PIXEL;
    const [red = 0, green = 0, blue = 0, alpha = 0] = bytes.subarray(
      offset,
      offset + BYTES_PER_PIXEL,
    );
    if (alpha < MIN_VISIBLE_ALPHA) continue;
    // resvg's channels are premultiplied by alpha.
    const factor = MAX_CHANNEL / alpha;
    pixels.push({
      x: index % SAMPLE_SIZE_PIXELS,
      y: Math.floor(index / SAMPLE_SIZE_PIXELS),
      red: red * factor,
      green: green * factor,
      blue: blue * factor,
    });
  }
  return pixels;
}

function calculateBounds(pixels: Pixel[]): Bounds {
  const columns = new Set(pixels.map(({ x }) => x));
  const rows = new Set(pixels.map(({ y }) => y));
  const left = Math.min(...columns);
  const top = Math.min(...rows);
  return { left, top, width: Math.max(...columns) + 1 - left, height: Math.max(...rows) + 1 - top };
}

/** The weights are those of ITU-R BT.601. */
function calculateLuma({ red, green, blue }: Pixel): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

function hasSameColor(left: Pixel, right: Pixel): boolean {
  const distance = Math.hypot(
    left.red - right.red,
    left.green - right.green,
    left.blue - right.blue,
  );
  return distance <= MAX_SAME_COLOR_DISTANCE;
}

function formatColor({ red, green, blue }: Pixel): string {
  return `#${Buffer.from([red, green, blue].map(Math.round)).toString('hex')}`;
}

function needsWhiteBackground(pixels: Pixel[]): boolean {
  const lumas = pixels.map(calculateLuma);
  const darkCount = lumas.filter((luma) => luma <= MAX_DARK_LUMA).length;
  const lightCount = lumas.filter((luma) => luma >= MIN_LIGHT_LUMA).length;
  return darkCount > lightCount;
}

function isOpaqueRectangle(pixels: Pixel[]): boolean {
  const { width, height } = calculateBounds(pixels);
  return pixels.length >= width * height * MIN_OPAQUE_FRACTION;
}

function createMetrics(pixels: Pixel[], backgroundColor: string | null): LogoMetrics {
  const { left, top, width, height } = calculateBounds(pixels);
  const centerX = left + width / 2;
  const centerY = top + height / 2;
  let radius = 0;
  for (const { x, y } of pixels) radius = Math.max(radius, Math.hypot(x - centerX, y - centerY));

  const scale = CANVAS_SIZE / SAMPLE_SIZE_PIXELS;
  return {
    centerX: centerX * scale,
    centerY: centerY * scale,
    size: { square: Math.max(width, height) * scale, circle: 2 * radius * scale },
    backgroundColor,
  };
}

/** Returns null if fragment draws nothing. */
export function measureLogo(fragment: string): LogoMetrics | null {
  const pixels = listVisiblePixels(fragment);
  const topLeftPixel = pixels[0];
  const bottomRightPixel = pixels.at(-1);
  if (!topLeftPixel || !bottomRightPixel) return null;

  const foregroundPixels = pixels.filter((pixel) => !hasSameColor(pixel, topLeftPixel));
  const hasOwnBackground =
    isOpaqueRectangle(pixels) &&
    hasSameColor(topLeftPixel, bottomRightPixel) &&
    foregroundPixels.length > 0;
  return hasOwnBackground
    ? createMetrics(foregroundPixels, formatColor(topLeftPixel))
    : createMetrics(pixels, needsWhiteBackground(pixels) ? '#ffffff' : null);
}
