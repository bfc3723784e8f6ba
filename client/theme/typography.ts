export const FONT_FAMILY = {
  regular: 'Cairo_400Regular',
  bold: 'Cairo_700Bold',
  icons: 'icons',
} as const;

interface TextVariantDefinition {
  style: { fontFamily: string; fontSize: number; lineHeight: number };
  /** Limits the system font scale for text that is large or bold already, or sits in a grid. */
  maxFontScale: number;
  /** How far iOS draws the text above the centre of a line that is lower than the font's own. */
  iosOffset: number;
}

const FONT_LINE_HEIGHT_EM = 1.874;
// Lower than Cairo's own line box, and still high enough for Arabic descenders.
const LINE_HEIGHT_EM = 1.6;
const DENSE_LINE_HEIGHT_EM = 1.5;

function createVariant(
  weight: keyof typeof FONT_FAMILY,
  fontSize: number,
  maxFontScale = 2,
  lineHeightEm = LINE_HEIGHT_EM,
): TextVariantDefinition {
  const lineHeight = Math.round(fontSize * lineHeightEm);
  return {
    style: { fontFamily: FONT_FAMILY[weight], fontSize, lineHeight },
    maxFontScale,
    iosOffset: (fontSize * FONT_LINE_HEIGHT_EM - lineHeight) / 2,
  };
}

export const TEXT_VARIANTS = {
  ringCount: createVariant('bold', 52, 1.1),
  bearing: createVariant('bold', 48, 1.2),
  headline: createVariant('bold', 30, 1.15, DENSE_LINE_HEIGHT_EM),
  nextTime: createVariant('bold', 22, 2, DENSE_LINE_HEIGHT_EM),
  countdown: createVariant('bold', 20, 1.3, DENSE_LINE_HEIGHT_EM),
  title: createVariant('bold', 20, 1.4),
  header: createVariant('bold', 19, 1.1),
  time: createVariant('bold', 17, 2, DENSE_LINE_HEIGHT_EM),
  subtitle: createVariant('bold', 17, 1.6),
  name: createVariant('bold', 16, 1.6),
  label: createVariant('bold', 15, 1.7),
  compactLabel: createVariant('bold', 15, 1.3, DENSE_LINE_HEIGHT_EM),
  body: createVariant('regular', 15),
  section: createVariant('bold', 14, 1.8),
  caption: createVariant('regular', 12),
  rowCaption: createVariant('regular', 13, 1.5, DENSE_LINE_HEIGHT_EM),
  badge: createVariant('bold', 12, 1.6),
  cell: createVariant('regular', 13, 1.1),
  cellStrong: createVariant('bold', 13, 1.1),
  cellCaption: createVariant('regular', 12, 1.1, DENSE_LINE_HEIGHT_EM),
  tab: createVariant('regular', 11, 1.3),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
