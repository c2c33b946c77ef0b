// Copies the app's fonts, and subsets the storybook's fallback fonts, from npm packages.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import iconv from 'iconv-lite';
import subsetFont from 'subset-font';

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '../node_modules');
const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../assets');

interface FontFamily {
  name: string;
  packageName: string;
  /** The subset's name in a @fontsource package. Without it, the package is in @expo-google-fonts. */
  fontsourceSubset?: string;
  outputDirectory: string;
  /** Maps the style in the output file's name to the package's name for it. */
  styles: Record<string, string>;
  /** The characters to keep. Without it, the files are copied unchanged. */
  characters?: string;
  /** Also keeps the joined forms, conjuncts and ligatures of `characters`. */
  isShaped?: boolean;
}

/** Punctuation, kana, bopomofo and full-width forms. */
const CJK_COMMON_CHARACTERS =
  listCharacters(0x3000, 0x312f) + listCharacters(0xff00, 0xffef);

const TWO_WEIGHTS = { Regular: '400Regular', Bold: '700Bold' };
const TWO_FONTSOURCE_WEIGHTS = { Regular: '400', Bold: '700' };
/** The space, and the circle on which a shaper draws a mark that has no base letter. */
const SHAPER_CHARACTERS = '\u25CC ';

const FONT_FAMILIES: FontFamily[] = [
  {
    name: 'Inter',
    packageName: 'inter',
    outputDirectory: 'fonts',
    styles: {
      Regular: '400Regular',
      Medium: '500Medium',
      SemiBold: '600SemiBold',
    },
  },
  {
    name: 'Literata',
    packageName: 'literata',
    outputDirectory: 'fonts',
    styles: {
      Regular: '400Regular',
      Italic: '400Regular_Italic',
      SemiBold: '600SemiBold',
    },
  },
  {
    name: 'GoogleSans',
    packageName: 'google-sans',
    outputDirectory: 'fonts',
    styles: { Medium: '500Medium' },
    // The label of GoogleSignInButton.
    characters: 'Sign in with Google',
  },
  {
    name: 'NotoEmoji',
    packageName: 'noto-emoji',
    outputDirectory: 'storybook-fonts',
    styles: { Regular: '400Regular' },
  },
  {
    name: 'NotoSerifSC',
    packageName: 'noto-serif-sc',
    outputDirectory: 'storybook-fonts',
    styles: { Regular: '400Regular' },
    characters:
      CJK_COMMON_CHARACTERS +
      // GB 2312, the simplified characters.
      decodeDoubleByteRange('gbk', [0xa1, 0xf7], [0xa1, 0xfe]) +
      // Both levels of Big5, the traditional characters.
      decodeDoubleByteRange('cp950', [0xa1, 0xf9], [0x40, 0xfe]),
  },
  {
    name: 'NotoSerifJP',
    packageName: 'noto-serif-jp',
    outputDirectory: 'storybook-fonts',
    styles: { Regular: '400Regular' },
    characters:
      CJK_COMMON_CHARACTERS +
      // JIS X 0208, with the vendor extensions that hold many surnames.
      decodeDoubleByteRange('cp932', [0x81, 0xfc], [0x40, 0xfc]),
  },
  {
    name: 'NanumMyeongjo',
    packageName: 'nanum-myeongjo',
    fontsourceSubset: 'korean',
    outputDirectory: 'storybook-fonts',
    styles: { Regular: '400' },
    characters: ` ${listCharacters(0x3131, 0x318e)}${listCharacters(0xac00, 0xd7a3)}`,
  },
  {
    name: 'FrankRuhlLibre',
    packageName: 'frank-ruhl-libre',
    outputDirectory: 'storybook-fonts',
    styles: TWO_WEIGHTS,
  },
  {
    // Noto's Arabic letters share dotless glyphs, and so cannot be copied from a PDF.
    name: 'Amiri',
    packageName: 'amiri',
    outputDirectory: 'storybook-fonts',
    styles: TWO_WEIGHTS,
  },
  {
    name: 'Martel',
    packageName: 'martel',
    fontsourceSubset: 'devanagari',
    outputDirectory: 'storybook-fonts',
    styles: TWO_FONTSOURCE_WEIGHTS,
    characters: SHAPER_CHARACTERS + listCharacters(0x900, 0x97f),
    isShaped: true,
  },
  {
    name: 'NotoSerifThai',
    packageName: 'noto-serif-thai',
    fontsourceSubset: 'thai',
    outputDirectory: 'storybook-fonts',
    styles: TWO_FONTSOURCE_WEIGHTS,
    characters: SHAPER_CHARACTERS + listCharacters(0xe00, 0xe7f),
    isShaped: true,
  },
];

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  return String.fromCodePoint(...listIntegers(firstCodePoint, lastCodePoint));
}

function decodeDoubleByteRange(
  encoding: 'gbk' | 'cp950' | 'cp932',
  leadRange: [number, number],
  trailRange: [number, number],
): string {
  return listIntegers(...leadRange)
    .flatMap(lead =>
      listIntegers(...trailRange).map(trail =>
        iconv.decode(Buffer.from([lead, trail]), encoding),
      ),
    )
    .join('');
}

function getSourcePaths({ name, packageName, fontsourceSubset }: FontFamily): {
  licensePath: string;
  getFontPath: (variant: string) => string;
} {
  if (fontsourceSubset) {
    const directory = `${PACKAGE_DIRECTORY}/@fontsource/${packageName}`;
    return {
      licensePath: `${directory}/LICENSE`,
      getFontPath: weight =>
        `${directory}/files/${packageName}-${fontsourceSubset}-${weight}-normal.woff2`,
    };
  }
  const directory = `${PACKAGE_DIRECTORY}/@expo-google-fonts/${packageName}`;
  return {
    licensePath: `${directory}/LICENSE_FONT`,
    getFontPath: variant => `${directory}/${variant}/${name}_${variant}.ttf`,
  };
}

async function buildFamily(family: FontFamily): Promise<void> {
  const { licensePath, getFontPath } = getSourcePaths(family);
  const outputDirectory = path.join(ASSET_DIRECTORY, family.outputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  await copyFile(
    licensePath,
    path.join(outputDirectory, `${family.name}-LICENSE.txt`),
  );
  for (const [style, variant] of Object.entries(family.styles)) {
    const source = await readFile(getFontPath(variant));
    const output = family.characters
      ? await subsetFont(source, family.characters, {
          noLayoutClosure: !family.isShaped,
          targetFormat: 'sfnt',
        })
      : source;
    const fileName = `${family.name}-${style}.ttf`;
    await writeFile(path.join(outputDirectory, fileName), output);
    console.log(`${fileName}: ${output.length} bytes`);
  }
}

for (const family of FONT_FAMILIES) await buildFamily(family);
