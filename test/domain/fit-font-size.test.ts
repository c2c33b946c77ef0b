import { fitFontSize } from '@/theme/fit-font-size';

it.each(['Margaret’s story', 'Anne Bowes-Lyon', ''])(
  'keeps the size of "%s", whose words fit',
  text => {
    expect(fitFontSize(text, 42, 256)).toBe(42);
  },
);

it('reduces the size for a word that would break', () => {
  expect(fitFontSize('The Featherstonehaughs', 30, 256)).toBeLessThan(25);
});

it('stops at a readable size', () => {
  expect(fitFontSize('x'.repeat(60), 30, 256)).toBe(18);
});
