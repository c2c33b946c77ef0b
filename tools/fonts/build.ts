// Copies the app's fonts, and subsets the storybook's fallback fonts, from npm packages.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import iconv from 'iconv-lite';
import subsetFont from 'subset-font';

const PACKAGE_DIRECTORY = path.join(
  import.meta.dirname,
  '../node_modules/@expo-google-fonts',
);
const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../assets');

interface FontFamily {
  name: string;
  packageName: string;
  outputDirectory: string;
  /** Maps the style in the output file's name to the package's name for it. */
  styles: Record<string, string>;
  /** The characters to keep. Without it, the files are copied unchanged. */
  characters?: string;
}

/** Punctuation, kana, bopomofo and full-width forms. */
const CJK_COMMON_CHARACTERS =
  listCharacters(0x3000, 0x312f) + listCharacters(0xff00, 0xffef);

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

async function buildFamily(family: FontFamily): Promise<void> {
  const sourceDirectory = path.join(PACKAGE_DIRECTORY, family.packageName);
  const outputDirectory = path.join(ASSET_DIRECTORY, family.outputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  await copyFile(
    path.join(sourceDirectory, 'LICENSE_FONT'),
    path.join(outputDirectory, `${family.name}-LICENSE.txt`),
  );
  for (const [style, variant] of Object.entries(family.styles)) {
    const source = await readFile(
      path.join(sourceDirectory, variant, `${family.name}_${variant}.ttf`),
    );
    const output = family.characters
      ? await subsetFont(source, family.characters, { noLayoutClosure: true })
      : source;
    const fileName = `${family.name}-${style}.ttf`;
    await writeFile(path.join(outputDirectory, fileName), output);
    console.log(`${fileName}: ${output.length} bytes`);
  }
}

for (const family of FONT_FAMILIES) await buildFamily(family);
