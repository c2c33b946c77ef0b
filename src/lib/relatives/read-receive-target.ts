import { groupBy, mapValues } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { listCategories } from '@/db/repositories/categories';
import { listDeletedFamily } from '@/db/repositories/deleted-family';
import { listRelations } from '@/db/repositories/people';
import { readSetting } from '@/db/repositories/settings';
import { listStoryContents } from '@/db/repositories/story-contents';
import { getLimit } from '@/domain/limits';
import type { ReceiveTarget } from '@/domain/relatives/receive-target';
import type { Story } from '@/domain/story';
import { readFamily } from '../family/read-family';
import { readIsPremium, readRemainingCapacity } from '../premium/entitlement';
import { getReceiveHistorySetting } from './receive-history';

export async function readReceiveTarget(
  connection: Connection,
  { id: storyId, isOwnLife }: Pick<Story, 'id' | 'isOwnLife'>,
): Promise<ReceiveTarget> {
  const { moments, narrations, photos, photoImages } = await listStoryContents(
    connection,
    storyId,
  );
  const { confirmedPersonIds } = await readSetting(
    connection,
    getReceiveHistorySetting(storyId),
  );
  const photosByOwner = groupBy(
    photos.filter(({ deletedAt }) => deletedAt === null),
    ({ ownerId }) => ownerId,
  );
  return {
    storyId,
    isOwnLife,
    moments,
    narrations,
    images: [...photos, ...photoImages],
    photoOrders: mapValues(photosByOwner, group =>
      group.map(({ order }) => order),
    ),
    categories: await listCategories(connection, storyId),
    family: await readFamily(connection, storyId),
    deletedPeople: await listDeletedPeople(connection, storyId),
    confirmedPersonIds,
    capacities: {
      moments: await readRemainingCapacity(connection, storyId, 'moments'),
      people: await readRemainingCapacity(connection, storyId, 'people'),
      photos: getLimit('photos', await readIsPremium(connection)),
    },
  };
}

async function listDeletedPeople(
  connection: Connection,
  storyId: string,
): Promise<ReceiveTarget['deletedPeople']> {
  const { people } = await listDeletedFamily(connection, storyId);
  const standInIds = new Map(
    (await listRelations(connection, storyId))
      .filter(({ kind }) => kind === 'standIn')
      .map(({ fromPersonId, toPersonId }) => [toPersonId, fromPersonId]),
  );
  return people.map(person => ({
    ...person,
    mergedIntoId: standInIds.get(person.id) ?? null,
  }));
}
