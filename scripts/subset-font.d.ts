declare module 'subset-font' {
  /** Returns font with only the glyphs of text. */
  export default function subsetFont(font: Buffer, text: string): Promise<Buffer>;
}
