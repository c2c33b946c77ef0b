import { readFileSync } from 'node:fs';
import { create as parseFont, type Font } from 'fontkit';
import { BookFont } from '@/lib/storybook/fonts/book-font';
import { getKerningAssetName } from '@/lib/storybook/fonts/kerning-table';
import { PRINT_FONTS } from '@/theme/storybook-theme';

function loadFont(name: string) {
  return parseFont(readFileSync(`assets/fonts/${name}.ttf`)) as Font;
}

function loadBookFont(name: string) {
  const json = readFileSync(`assets/${getKerningAssetName(name)}`, 'utf8');
  return new BookFont(name, loadFont(name), JSON.parse(json));
}

function describeWord(font: BookFont, word: string) {
  const { glyphs, positions } = font.shapeWord(word);
  return positions.map(({ xAdvance, xOffset = 0, yOffset = 0 }, index) => ({
    glyphId: glyphs[index].id,
    xAdvance,
    xOffset,
    yOffset,
  }));
}

describe.each(PRINT_FONTS)('%s with its kerning table', name => {
  const bookFont = loadBookFont(name);
  const fontWithoutTable = new BookFont(name, loadFont(name), null);

  it.each([
    ['kerned pairs', 'AVERY, Tommy’s '],
    ['ligatures', 'The office waffle'],
    ['Vietnamese', 'Tuyết Vũ'],
    ['Greek', 'Τάσος Υψηλάντης'],
    ['Cyrillic', 'Где Татьяна?'],
    ['a combining mark', 'q\u0303'],
  ])('shapes %s as fontkit does', (_, text) => {
    expect(describeWord(bookFont, text)).toEqual(
      describeWord(fontWithoutTable, text),
    );
  });
});

it('shapes a word without combining marks from the table alone', () => {
  const bookFont = loadBookFont('Literata-Regular');
  const layout = jest.spyOn(bookFont.font, 'layout');

  bookFont.shapeWord('Theatre-office');

  expect(layout).not.toHaveBeenCalled();
});
