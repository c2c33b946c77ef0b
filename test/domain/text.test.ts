import { range } from 'es-toolkit';
import { truncateToLength } from '@/domain/text';

describe('truncateToLength', () => {
  it('returns text that is within maxLength unchanged', () => {
    expect(truncateToLength('Rose 🌹', 7)).toBe('Rose 🌹');
  });

  it('cuts plain text at maxLength', () => {
    expect(truncateToLength('Margaret', 4)).toBe('Marg');
  });

  it.each([
    ['a surrogate pair', '🌹'],
    ['a flag', '🇵🇹'],
    ['an emoji with a skin tone', '👍🏽'],
    ['joined emoji', '👨‍👩‍👧'],
    ['a letter with a combining accent', 'e\u0301'],
  ])('drops the whole of %s when maxLength is inside it', (_, cluster) => {
    const results = range(1, cluster.length).map(offset =>
      truncateToLength(`Ana${cluster}Silva`, 'Ana'.length + offset),
    );

    expect(new Set(results)).toEqual(new Set(['Ana']));
  });
});
