export const FONT_FAMILY = { regular: 'Cairo_400Regular', bold: 'Cairo_700Bold' } as const;

interface TextVariantDefinition {
  style: { fontFamily: string; fontSize: number; lineHeight: number };
  /** Limits the system font scale for text that is large or bold already, or sits in a grid. */
  maxFontScale: number;
}

// Cairo's natural line box is 1.87 em. 1.6 em is denser and still holds Arabic descenders.
const LINE_HEIGHT_EM = 1.6;
const DENSE_LINE_HEIGHT_EM = 1.5;

function createVariant(
  weight: keyof typeof FONT_FAMILY,
  fontSize: number,
  maxFontScale = 2,
  lineHeightEm = LINE_HEIGHT_EM,
): TextVariantDefinition {
  const lineHeight = Math.round(fontSize * lineHeightEm);
  return { style: { fontFamily: FONT_FAMILY[weight], fontSize, lineHeight }, maxFontScale };
}

export const TEXT_VARIANTS = {
  ringCount: createVariant('bold', 52, 1.1),
  bearing: createVariant('bold', 48, 1.2),
  headline: createVariant('bold', 30, 1.15),
  title: createVariant('bold', 20, 1.4),
  time: createVariant('bold', 17, 1.6),
  name: createVariant('bold', 16, 1.6),
  label: createVariant('bold', 15, 1.7),
  body: createVariant('regular', 15),
  section: createVariant('bold', 14, 1.8),
  caption: createVariant('regular', 12),
  badge: createVariant('bold', 12),
  cell: createVariant('regular', 13, 1.1),
  cellStrong: createVariant('bold', 13, 1.1),
  cellCaption: createVariant('regular', 12, 1.1, DENSE_LINE_HEIGHT_EM),
  tab: createVariant('regular', 11, 1.3),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
