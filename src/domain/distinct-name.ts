import { sortBy } from 'es-toolkit';
import type { Story } from './story';

type NamedStory = Pick<Story, 'id' | 'name' | 'createdAt'>;

/**
 * Returns the story's name, as "My story (2)" when another of `stories` has it too.
 * A restored copy can equal its original in everything else that a list could show.
 */
export function getDistinctName(
  story: NamedStory,
  stories: NamedStory[],
): string {
  const namesakes = stories.filter(({ name }) => name === story.name);
  if (namesakes.length < 2) return story.name;
  const index = sortBy(namesakes, ['createdAt', 'id']).findIndex(
    ({ id }) => id === story.id,
  );
  return `${story.name} (${index + 1})`;
}
