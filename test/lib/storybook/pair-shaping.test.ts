import { readFileSync } from 'node:fs';
import { create as parseFont, type Font, type GlyphRun } from 'fontkit';
import { withPairShaping } from '@/lib/storybook/fonts/pair-shaping';
import { PRINT_FONTS } from '@/theme/storybook-theme';

function loadFont(name: string) {
  return parseFont(readFileSync(`assets/fonts/${name}.ttf`)) as Font;
}

function describeRun({ glyphs, positions, advanceWidth }: GlyphRun) {
  return {
    glyphIds: glyphs.map(({ id }) => id),
    positions: positions.map(position => ({ ...position })),
    advanceWidth,
  };
}

describe.each(PRINT_FONTS)('withPairShaping on %s', name => {
  const font = loadFont(name);
  const pairFont = withPairShaping(loadFont(name), { isKerned: true });

  it.each([
    ['kerned pairs', 'AVERY, Tommy’s '],
    ['ligatures', 'office waffle'],
    ['Cyrillic', 'Где Татьяна?'],
    ['a combining mark', 'q\u0303'],
  ])('shapes %s as fontkit does', (_, text) => {
    expect(describeRun(pairFont.layout(text))).toEqual(
      describeRun(font.layout(text)),
    );
  });
});

it('shapes a new word without fontkit when its pairs are known', () => {
  const font = loadFont('Literata-Regular');
  const pairFont = withPairShaping(font, { isKerned: true });
  pairFont.layout('banana');
  const layout = jest.spyOn(font, 'layout');

  pairFont.layout('nan');

  expect(layout).not.toHaveBeenCalled();
});
