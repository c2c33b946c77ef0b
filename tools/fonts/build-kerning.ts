// Shapes every pair of characters in the storybook's text fonts, and writes the kerning tables.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as hb from 'harfbuzzjs';
import {
  getKerningAssetName,
  type KerningTable,
} from '@/lib/storybook/fonts/kerning-table';
import { PRINT_FONTS } from '@/theme/storybook-theme';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../assets');

/** Latin, Greek, Cyrillic, punctuation and currency. Other symbols are not kerned. */
const KERNED_PATTERN = /[ -\u052F\u1E00-\u20CF]/;
const NON_SPACING_PATTERN = /[\p{M}\p{C}\p{Default_Ignorable_Code_Point}]/u;

/** These replace a glyph by its context, which a table of pairs cannot express. */
const DISABLED_FEATURES = ['calt', 'ccmp', 'dnom', 'frac', 'numr'].map(
  tag => new hb.Feature(tag, 0),
);

interface ShapedGlyph {
  id: number;
  kerning: number;
}
type ShapeText = (text: string) => ShapedGlyph[];

/** A character or a ligature. */
interface TextGlyph {
  text: string;
  id: number;
}

function createShaper(face: hb.Face): ShapeText {
  const font = new hb.Font(face);
  const buffer = new hb.Buffer();
  return text => {
    buffer.clearContents();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    hb.shape(font, buffer, DISABLED_FEATURES);
    const positions = buffer.getGlyphPositions();
    return buffer.getGlyphInfos().map(({ codepoint: id }, index) => ({
      id,
      kerning: (positions[index]?.xAdvance ?? 0) - font.glyphHAdvance(id),
    }));
  };
}

function listKernedCharacters(face: hb.Face): string[] {
  return Array.from(face.collectUnicodes(), codePoint =>
    String.fromCodePoint(codePoint),
  ).filter(
    character =>
      KERNED_PATTERN.test(character) && !NON_SPACING_PATTERN.test(character),
  );
}

/** Returns those of `texts` that shape to one glyph. */
function findGlyphs(texts: string[], shapeText: ShapeText): TextGlyph[] {
  return texts.flatMap(text => {
    const [glyph, ...otherGlyphs] = shapeText(text);
    return glyph && otherGlyphs.length === 0 ? [{ text, id: glyph.id }] : [];
  });
}

/** Returns the ligatures that start with one of `prefixes`. */
function findLigatures(
  prefixes: TextGlyph[],
  characters: string[],
  shapeText: ShapeText,
): TextGlyph[] {
  const ligatures = prefixes.flatMap(({ text }) =>
    findGlyphs(
      characters.map(character => text + character),
      shapeText,
    ),
  );
  if (ligatures.length === 0) return [];
  return [...findLigatures(ligatures, characters, shapeText), ...ligatures];
}

function measureKerning(
  first: TextGlyph,
  second: TextGlyph,
  shapeText: ShapeText,
): number {
  const [glyph] = shapeText(first.text + second.text);
  return glyph?.id === first.id ? glyph.kerning : 0;
}

/** Row 0 of the result is all zeros. `rowIndexes` gives the result's row for each of `rows`. */
function deduplicateRows(rows: number[][]): {
  distinctRows: number[][];
  rowIndexes: number[];
} {
  const zeros = rows[0]?.map(() => 0) ?? [];
  const distinctRows = [zeros];
  const indexesByKey = new Map([[zeros.join(), 0]]);
  const rowIndexes = rows.map(row => {
    const key = row.join();
    const index = indexesByKey.get(key) ?? distinctRows.push(row) - 1;
    indexesByKey.set(key, index);
    return index;
  });
  return { distinctRows, rowIndexes };
}

function transposeMatrix(rows: number[][]): number[][] {
  return (rows[0] ?? []).map((_, index) => rows.map(row => row[index] ?? 0));
}

/** Turns `values`, which follow the order of `glyphs`, into an array by glyph id. */
function indexByGlyphId(glyphs: TextGlyph[], values: number[]): number[] {
  const valuesById = new Map(
    glyphs.map(({ id }, index) => [id, values[index]]),
  );
  return Array.from(
    { length: Math.max(...valuesById.keys()) + 1 },
    (_, id) => valuesById.get(id) ?? 0,
  );
}

function buildKerningTable(fontBytes: Uint8Array): KerningTable {
  const face = new hb.Face(new hb.Blob(fontBytes));
  const shapeText = createShaper(face);
  const characters = listKernedCharacters(face);
  const characterGlyphs = findGlyphs(characters, shapeText);
  const ligatures = findLigatures(characterGlyphs, characters, shapeText);
  const glyphs = [...characterGlyphs, ...ligatures];

  const rows = deduplicateRows(
    glyphs.map(first =>
      glyphs.map(second => measureKerning(first, second, shapeText)),
    ),
  );
  const columns = deduplicateRows(transposeMatrix(rows.distinctRows));
  return {
    ligatures: Object.fromEntries(ligatures.map(({ text, id }) => [text, id])),
    rowIndexes: indexByGlyphId(glyphs, rows.rowIndexes),
    columnIndexes: indexByGlyphId(glyphs, columns.rowIndexes),
    adjustments: transposeMatrix(columns.distinctRows),
  };
}

for (const fontName of PRINT_FONTS) {
  const fontPath = path.join(ASSET_DIRECTORY, 'fonts', `${fontName}.ttf`);
  const json = JSON.stringify(buildKerningTable(await readFile(fontPath)));
  const assetName = getKerningAssetName(fontName);
  await writeFile(path.join(ASSET_DIRECTORY, assetName), json);
  console.log(`${assetName}: ${json.length} bytes`);
}
