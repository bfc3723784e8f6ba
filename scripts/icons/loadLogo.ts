import { Resvg } from '@resvg/resvg-js';

import { InputError } from '@/lib/InputError';

import { CANVAS_SIZE, formatPngFragment } from './renderSvg';
import { getErrorMessage, loadFile } from '../support/files';

interface Logo {
  /** An SVG fragment that draws the whole file within the canvas. */
  fragment: string;
  /** The longer side of a PNG, or Infinity for an SVG. */
  resolutionPixels: number;
}

const MAX_FILE_BYTES = 20e6;
const MAX_PNG_SIDE_PIXELS = 10_000;
const PNG_SIGNATURE = Buffer.from('\x89PNG', 'latin1');
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const PNG_HEADER_BYTES = 24;

function hasPngHeader(content: Buffer): boolean {
  return content.length >= PNG_HEADER_BYTES && content.indexOf(PNG_SIGNATURE) === 0;
}

function parsePngLogo(filePath: string, content: Buffer): Logo {
  const resolutionPixels = Math.max(
    content.readUInt32BE(PNG_WIDTH_OFFSET),
    content.readUInt32BE(PNG_HEIGHT_OFFSET),
  );
  if (resolutionPixels > MAX_PNG_SIDE_PIXELS) {
    throw new InputError(
      `${filePath}: a side has ${resolutionPixels} pixels, and the limit is ${MAX_PNG_SIDE_PIXELS}`,
    );
  }
  return { fragment: formatPngFragment(content), resolutionPixels };
}

function parseSvgLogo(filePath: string, content: Buffer): Logo {
  try {
    // toString gives an SVG without a prolog, style sheets or units, and with text as paths.
    const svg = new Resvg(content, { logLevel: 'off' });
    // width and height are rounded, so 1 is added to keep a fractional edge within the canvas.
    const scale = CANVAS_SIZE / (Math.max(svg.width, svg.height) + 1);
    return {
      fragment: `<g transform="scale(${scale})">${svg.toString()}</g>`,
      resolutionPixels: Infinity,
    };
  } catch (error) {
    throw new InputError(`${filePath}: must be a PNG or an SVG file: ${getErrorMessage(error)}`);
  }
}

export function loadLogo(filePath: string): Logo {
  const content = loadFile(filePath, MAX_FILE_BYTES);
  return hasPngHeader(content) ? parsePngLogo(filePath, content) : parseSvgLogo(filePath, content);
}
