import { randomUUID } from 'node:crypto';
import { deleteRecords, insertRecords } from '@/db/records';
import { listDeletedItems } from '@/db/repositories/recently-deleted';
import { findActiveStory } from '@/db/repositories/stories';
import type { RecordKind } from '@/domain/record';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { readFamily } from '@/lib/family/read-family';
import { createStory } from '@/lib/stories/create-story';
import { deleteStory } from '@/lib/stories/manage-stories';
import {
  addMoment,
  addMoments,
  createTestStory,
  readMoments,
  type TestStory,
} from '../../support/factories';

function deleteRecord({ database }: TestStory, kind: RecordKind, id: string) {
  return database.write(transaction => deleteRecords(transaction, kind, [id]));
}

/** Returns the person's id. */
async function insertPerson(
  { database, storyId }: TestStory,
  { isSelf = false, childId }: { isSelf?: boolean; childId?: string } = {},
) {
  const id = randomUUID();
  await database.write(async transaction => {
    await insertRecords(transaction, 'person', [
      { id, storyId, name: 'Ivy', isSelf, isPlaceholder: false, createdAt: 0 },
    ]);
    if (!childId) return;
    await insertRecords(transaction, 'relation', [
      {
        id: randomUUID(),
        storyId,
        kind: 'parent',
        fromPersonId: id,
        toPersonId: childId,
      },
    ]);
  });
  return id;
}

function readStoryFamily({ database, storyId }: TestStory) {
  return database.read(connection => readFamily(connection, storyId));
}

it('restoreItem restores a moment into a free story that is full', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story);
  await deleteRecord(story, 'moment', id);
  await addMoments(story, 50);

  await restoreItem(story, { kind: 'moment', id });

  expect(await readMoments(story)).toHaveLength(51);
});

it('restoreItem keeps the open story open when another story is restored', async () => {
  const story = await createTestStory();
  const { id } = await createStory(story, 'Dad’s story');
  await deleteStory(story, id);

  await restoreItem(story, { kind: 'story', id });

  expect((await story.database.read(findActiveStory)).id).toBe(story.storyId);
});

it('restoreItem clears isSelf when another person has it', async () => {
  const story = await createTestStory();
  const id = await insertPerson(story, { isSelf: true });
  await deleteRecord(story, 'person', id);
  const newSelfId = await insertPerson(story, { isSelf: true });

  await restoreItem(story, { kind: 'person', id });

  const { people } = await readStoryFamily(story);
  expect(people.filter(({ isSelf }) => isSelf)).toMatchObject([
    { id: newSelfId },
  ]);
});

it.each([
  { newParentCount: 1, isRelationKept: true },
  { newParentCount: 2, isRelationKept: false },
])(
  'restoreItem keeps a parent relation: $isRelationKept, when the child has $newParentCount other parents',
  async ({ newParentCount, isRelationKept }) => {
    const story = await createTestStory();
    const childId = await insertPerson(story, { isSelf: true });
    const id = await insertPerson(story, { childId });
    await deleteRecord(story, 'person', id);
    for (let index = 0; index < newParentCount; index++) {
      await insertPerson(story, { childId });
    }

    await restoreItem(story, { kind: 'person', id });

    const { relations } = await readStoryFamily(story);
    expect(relations.some(({ fromPersonId }) => fromPersonId === id)).toBe(
      isRelationKept,
    );
  },
);

it('listDeletedItems leaves out the deleted moments of other stories', async () => {
  const story = await createTestStory();
  await deleteRecord(story, 'moment', (await addMoment(story)).id);
  const otherStory = await createStory(story, 'Dad’s story');

  const items = await story.database.read(connection =>
    listDeletedItems(connection, otherStory.id),
  );

  expect(items).toEqual([]);
});
