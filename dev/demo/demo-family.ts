import { mapValues } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { insertRecords } from '@/db/records';
import { setOwnerPhotos } from '@/lib/photos/set-owner-photos';
import type { NodeDevice } from '../node/node-device';
import { importIllustration } from './import-illustration';
import { parsePartialDate } from './parse-partial-date';
import {
  COUPLES,
  PEOPLE,
  type DemoPerson,
  type PersonKey,
} from './story/family';

export type PersonIds = Record<PersonKey, string>;

export async function seedDemoFamily(
  device: NodeDevice,
  storyId: string,
): Promise<PersonIds> {
  const people = mapValues(PEOPLE, (person: DemoPerson, key) => ({
    ...person,
    key,
    id: createUuid(),
  }));
  for (const {
    key,
    id,
    name,
    gender,
    birth,
    death,
    listLabel,
    hasPortrait,
  } of Object.values(people)) {
    const portraits = hasPortrait
      ? [await importIllustration(device, `portrait-${key}`)]
      : [];
    await device.database.write(async transaction => {
      await insertRecords(transaction, 'person', [
        {
          id,
          storyId,
          name,
          gender,
          birth: parsePartialDate(birth),
          death: death ? parsePartialDate(death) : null,
          listLabel: listLabel ?? null,
          isSelf: key === 'margaret',
          isPlaceholder: false,
          importId: null,
          createdAt: transaction.clock.getTime(),
        },
      ]);
      await setOwnerPhotos(transaction, { id, storyId }, portraits);
    });
  }
  const personIds = mapValues(people, ({ id }) => id);
  const links = COUPLES.flatMap(({ partnerKeys, childKeys }) => [
    {
      kind: 'partner' as const,
      fromPersonId: personIds[partnerKeys[0]],
      toPersonId: personIds[partnerKeys[1]],
    },
    ...partnerKeys.flatMap(parentKey =>
      childKeys.map(childKey => ({
        kind: 'parent' as const,
        fromPersonId: personIds[parentKey],
        toPersonId: personIds[childKey],
      })),
    ),
  ]);
  await device.database.write(transaction =>
    insertRecords(
      transaction,
      'relation',
      links.map(link => ({ ...link, id: createUuid(), storyId })),
    ),
  );
  return personIds;
}
