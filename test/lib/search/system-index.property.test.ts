import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { purgeRecords } from '@/db/purge';
import { deleteRecords, restoreRecords } from '@/db/records';
import { listCategories } from '@/db/repositories/categories';
import { setActiveStory } from '@/db/repositories/stories';
import { deleteCategory } from '@/lib/categories/manage-categories';
import { setSearchable } from '@/lib/search/set-searchable';
import {
  reconcileSystemIndex,
  repairSystemIndex,
} from '@/lib/search/system-index';
import { createStory } from '@/lib/stories/create-story';
import { runCleanups } from '../../support/cleanups';
import { addMoment, createTestStory } from '../../support/factories';
import { setSystemIndexEnabled } from '../../support/search';

const MOMENT_COUNT = 3;
const CATEGORY_COUNT = 2;

interface MomentModel {
  title: string;
  categoryId: string | null;
  isPrivate: boolean;
  isDeleted: boolean;
}

interface StoryModel {
  id: string;
  momentIds: string[];
  moments: Map<string, MomentModel>;
  categoryIds: string[];
  /** Null stands for the uncategorized moments. */
  unsearchableIds: Set<string | null>;
}

const rareTrueArbitrary = fc.nat(3).map(value => value === 0);
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...(['save', 'save', 'save', 'delete', 'restore', 'purge'] as const),
    ...(['setSearchable', 'deleteCategory', 'setEnabled'] as const),
    'switchStory' as const,
  ),
  storyIndex: fc.nat(1),
  momentIndex: fc.nat(MOMENT_COUNT - 1),
  categoryIndex: fc.nat(CATEGORY_COUNT),
  title: fc.constantFrom('Picnic', 'Wedding', 'Storm'),
  isRestricted: rareTrueArbitrary,
  reconcile: fc.constantFrom('after', 'during', 'later', 'relaunch'),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** Applies each step to the app and to a model that shares no code with it. */
async function createSimulation() {
  const services = await createTestStory();
  const { database } = services;
  const otherStory = await createStory(services, 'Other');
  const stories: StoryModel[] = [];
  for (const id of [services.storyId, otherStory.id]) {
    const categories = await database.read(connection =>
      listCategories(connection, id),
    );
    stories.push({
      id,
      momentIds: range(MOMENT_COUNT).map(() => randomUUID()),
      moments: new Map(),
      categoryIds: categories.slice(0, CATEGORY_COUNT).map(({ id }) => id),
      unsearchableIds: new Set(),
    });
  }
  await setSystemIndexEnabled(services, true);
  let activeStory = stories[1];
  let isEnabled = true;

  async function applyStep(step: Step) {
    const { title, isRestricted } = step;
    const story = stories[step.storyIndex];
    const storyId = story.id;
    const id = story.momentIds[step.momentIndex];
    const moment = story.moments.get(id);
    const categoryId = story.categoryIds.at(step.categoryIndex) ?? null;

    switch (step.action) {
      case 'save': {
        const fields = { title, categoryId, isPrivate: isRestricted };
        await addMoment({ ...services, storyId }, { id, ...fields });
        story.moments.set(id, { ...fields, isDeleted: false });
        break;
      }
      case 'delete':
        await database.write(transaction =>
          deleteRecords(transaction, 'moment', [id]),
        );
        if (moment) moment.isDeleted = true;
        break;
      case 'restore':
        await database.write(transaction =>
          restoreRecords(transaction, 'moment', [id]),
        );
        if (moment) moment.isDeleted = false;
        break;
      case 'purge':
        await database.write(async transaction => {
          await deleteRecords(transaction, 'moment', [id]);
          await purgeRecords(transaction, 'moment', [id]);
        });
        story.moments.delete(id);
        story.momentIds[step.momentIndex] = randomUUID();
        break;
      case 'setSearchable': {
        const isSearchable = story.unsearchableIds.has(categoryId);
        await setSearchable(services, { storyId, categoryId, isSearchable });
        story.unsearchableIds[isSearchable ? 'delete' : 'add'](categoryId);
        break;
      }
      case 'deleteCategory':
        if (categoryId === null) break;
        await deleteCategory(services, { id: categoryId, storyId });
        story.categoryIds.splice(step.categoryIndex, 1);
        if (story.unsearchableIds.has(categoryId)) {
          story.unsearchableIds.add(null);
        }
        for (const other of story.moments.values()) {
          if (other.categoryId === categoryId) other.categoryId = null;
        }
        break;
      case 'setEnabled':
        await setSystemIndexEnabled(services, !isRestricted);
        isEnabled = !isRestricted;
        break;
      case 'switchStory':
        await database.write(transaction =>
          setActiveStory(transaction, storyId),
        );
        activeStory = story;
    }
  }

  function getPermittedTitles() {
    const permitted = [...activeStory.moments].filter(
      ([, { isPrivate, isDeleted, categoryId }]) =>
        isEnabled &&
        !isPrivate &&
        !isDeleted &&
        !activeStory.unsearchableIds.has(categoryId),
    );
    return new Map(permitted.map(([id, { title }]) => [id, title]));
  }

  return { services, applyStep, getPermittedTitles };
}

async function runSteps(steps: Step[]) {
  const { services, applyStep, getPermittedTitles } = await createSimulation();
  const { systemIndex } = services;
  const upsertItems = systemIndex.upsertItems.bind(systemIndex);
  systemIndex.upsertItems = async items => {
    const permittedTitles = getPermittedTitles();
    expect(items.filter(({ id }) => !permittedTitles.has(id))).toEqual([]);
    await upsertItems(items);
  };

  for (const step of steps) {
    await Promise.all([
      step.reconcile === 'during' && reconcileSystemIndex(services),
      applyStep(step),
    ]);
    if (step.reconcile === 'later') continue;
    await reconcileSystemIndex(services);
    if (step.reconcile === 'relaunch') await repairSystemIndex(services);

    const items = [...systemIndex.items.values()];
    expect(new Map(items.map(({ id, title }) => [id, title]))).toEqual(
      getPermittedTitles(),
    );
  }
}

it('holds exactly the permitted moments of the active story, and is never sent another', async () => {
  const steps = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

  await fc.assert(fc.asyncProperty(steps, runSteps).afterEach(runCleanups), {
    seed: 7,
    numRuns: 60,
  });
});
