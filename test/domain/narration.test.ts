import { getExcerpt } from '@/domain/narration';

const TEXT = 'He never once shouted.';

describe('getExcerpt', () => {
  it('names the relative whose words it quotes', () => {
    expect(
      getExcerpt({ text: '' }, [{ text: TEXT, narratorName: 'Peter' }]),
    ).toBe(`Peter remembers: ${TEXT}`);
  });

  it('quotes the storyteller without a name', () => {
    expect(getExcerpt({ text: '' }, [{ text: TEXT, narratorName: null }])).toBe(
      TEXT,
    );
  });
});
