import { range } from 'es-toolkit';
import type { FontSet } from '@/lib/storybook/fonts/font-set';
import type { Page, TextElement } from '@/lib/storybook/layout/page';
import { listOverlappingPairs } from '../../support/element-bounds';
import { createTestStory } from '../../support/factories';
import { buildBookSource, layoutVolumes } from '../../support/generated-book';
import { loadFontSet } from '../../support/write-page';

const NAME = 'שרה';
const TITLE = 'החתונה של סבתא';
const RECOLLECTION = 'זה היה יום חם';

let fontSet: FontSet;
let pages: Page[];

/** Lays out a Hebrew book in which every moment precedes the storyteller's birth. */
beforeAll(async () => {
  fontSet = await loadFontSet(await createTestStory(), NAME);
  const { source } = buildBookSource({
    hasFamily: true,
    dedicationLength: 0,
    moments: range(12).map(index => ({
      year: 1900 + index,
      titleLength: 1,
      placeLength: 0,
      paragraphLengths: [40],
      recollectionLength: 1,
      photos: [],
      personIds: [],
    })),
  });
  const hebrewSource = {
    ...source,
    story: { ...source.story, name: NAME },
    people: source.people.map(person => ({ ...person, name: NAME })),
    moments: source.moments.map(moment => ({ ...moment, title: TITLE })),
    narrations: source.narrations.map(narration => ({
      ...narration,
      text: RECOLLECTION,
    })),
  };
  [{ pages }] = layoutVolumes(hebrewSource, {}, fontSet);
});

function listTexts({ elements }: Page) {
  return elements.filter(element => element.kind === 'text');
}

function getRightEdge({ x, width }: TextElement) {
  return x + width;
}

/** Returns the footer's runs, from left to right. */
function readFooter(pageNumber: number) {
  const [{ text, style }] = listTexts(pages[pageNumber - 1]).slice(-1);
  return fontSet.splitRuns(text, style.font).map(run => run.text.trim());
}

it('prints no title over its page number in the contents', () => {
  expect(listOverlappingPairs(listTexts(pages[1]))).toEqual([]);
});

it('puts a left page’s number before the book’s title', () => {
  expect(readFooter(4)).toEqual(['4 ·', NAME]);
});

it('puts a right page’s number after the chapter’s title', () => {
  expect(readFooter(3)).toEqual(['Before', NAME, '· 3']);
});

it('aligns a moment’s date with its title', () => {
  const texts = listTexts(pages[2]);
  const titleIndex = texts.findIndex(({ text }) => text === TITLE);

  expect(getRightEdge(texts[titleIndex - 1])).toBeCloseTo(
    getRightEdge(texts[titleIndex]),
  );
});

it('draws a second narrator’s rule on the right', () => {
  const { elements } = pages[2];
  const index = elements.findIndex(
    element => element.kind === 'text' && element.text === RECOLLECTION,
  );
  const [line, rule] = elements.slice(index);

  expect(rule.x).toBeGreaterThan(line.x);
});
