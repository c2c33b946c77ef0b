import { listCategories } from '@/db/repositories/categories';
import { writeSetting } from '@/db/repositories/settings';
import { readMomentResults } from '@/lib/search/search-results';
import { IS_SYSTEM_INDEX_ENABLED } from '@/lib/search/system-index';
import type { TestServices } from './create-test-services';
import type { TestStory } from './factories';

export function readCategories({ database, storyId }: TestStory) {
  return database.read(connection => listCategories(connection, storyId));
}

export async function readCategory(story: TestStory, name: string) {
  const categories = await readCategories(story);
  const category = categories.find(candidate => candidate.name === name);
  if (!category) throw new Error(`no category is named ${name}`);
  return category;
}

export async function readTitles(services: TestServices, momentIds: string[]) {
  const moments = await services.database.read(connection =>
    readMomentResults(connection, momentIds),
  );
  return moments.map(moment => moment.title);
}

export function setSystemIndexEnabled(
  { database }: TestServices,
  isEnabled: boolean,
) {
  return database.write(transaction =>
    writeSetting(transaction, IS_SYSTEM_INDEX_ENABLED, isEnabled),
  );
}
