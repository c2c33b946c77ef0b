import { z } from 'zod';

/** A font's kerning and ligatures, as tools/fonts/build-kerning.ts writes them. */
export const kerningTableSchema = z.object({
  /** Maps the characters of each ligature to its glyph id. */
  ligatures: z.record(z.string(), z.number()),
  /** By glyph id, the row of `adjustments` for the first glyph of a pair. */
  rowIndexes: z.custom<number[]>(Array.isArray),
  /** By glyph id, the column of `adjustments` for the second glyph of a pair. */
  columnIndexes: z.custom<number[]>(Array.isArray),
  /** What a pair adds to its first glyph's advance, in font units. */
  adjustments: z.custom<number[][]>(Array.isArray),
});
export type KerningTable = z.infer<typeof kerningTableSchema>;

export const EMPTY_KERNING_TABLE: KerningTable = {
  ligatures: {},
  rowIndexes: [],
  columnIndexes: [],
  adjustments: [],
};

export function getKerningAssetName(fontName: string): string {
  return `storybook-fonts/${fontName}.kerning.json`;
}

export function getKerning(
  { rowIndexes, columnIndexes, adjustments }: KerningTable,
  firstGlyphId: number,
  secondGlyphId: number,
): number {
  const row = adjustments[rowIndexes[firstGlyphId] ?? 0];
  return row?.[columnIndexes[secondGlyphId] ?? 0] ?? 0;
}
