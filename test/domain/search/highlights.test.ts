import { createSnippet, highlightMatches } from '@/domain/search/highlights';
import { parsePhrases } from '@/domain/search/phrases';

function markMatches(text: string, query: string) {
  return highlightMatches(text, parsePhrases(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('highlightMatches', () => {
  it.each([
    ['Back to the sea', 'sea', 'Back to the [sea]'],
    ['A seaside disease', 'sea', 'A [seaside] disease'],
    ['Café Müller', 'muller CAFE', '[Café] [Müller]'],
    ['Cafe\u0301 noir', 'café', '[Cafe\u0301] noir'],
    ['Tom’s scones', 'Tom’s', '[Tom]’s scones'],
    ['我们在北京结婚了', '北京', '我们在[北京]结婚了'],
    ['東京都', '東京都 京', '[東京都]'],
    ['Mrs O’Brien came', 'obrien', 'Mrs [O’Brien] came'],
    ['Cake 🎂 time', '🎂', 'Cake [🎂] time'],
  ])('marks %s for the query %s', (text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });
});

describe('createSnippet', () => {
  it('starts at a word shortly before a late match', () => {
    const text = 'In all our years together we had never seen the sea before.';

    expect(createSnippet(text, parsePhrases('sea'))).toBe(
      '…had never seen the sea before.',
    );
  });

  it('does not start inside a word with an apostrophe', () => {
    const text = 'For years people didn’t speak of it then. Tom did.';

    expect(createSnippet(text, parsePhrases('tom'))).toBe(
      '…speak of it then. Tom did.',
    );
  });

  it('keeps the start of the text when nothing matches', () => {
    expect(createSnippet('“Hello,”\n\nshe said.', parsePhrases('sea'))).toBe(
      '“Hello,” she said.',
    );
  });

  it('cuts a long text between words', () => {
    expect(createSnippet('word '.repeat(400), [])).toBe(
      `${'word '.repeat(39)}word…`,
    );
  });
});
