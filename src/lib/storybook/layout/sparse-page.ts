import { sumBy } from 'es-toolkit';
import type { PageElement } from './page';

/** With fewer words and no photo, a page looks unfinished. */
export const MIN_PAGE_WORD_COUNT = 25;

export function isSparse(elements: PageElement[]): boolean {
  if (elements.some(({ kind }) => kind === 'photo')) return false;
  const wordCount = sumBy(elements, element =>
    element.kind === 'text' ? countWords(element.text) : 0,
  );
  return wordCount < MIN_PAGE_WORD_COUNT;
}

export function countWords(text: string): number {
  return text.match(/[^\s·–]+/g)?.length ?? 0;
}
