import { writeSetting } from '@/db/repositories/settings';
import { buildFamilyGraph } from '@/domain/family/graph';
import { computeKinships } from '@/domain/family/kinship';
import { getShortName } from '@/domain/family/person-text';
import {
  createIdentityChoices,
  DEFAULT_INCLUSIONS,
} from '@/domain/gedcom/plan/import-request';
import { readFamily } from '@/lib/family/read-family';
import { importGedcom } from '@/lib/gedcom/import-gedcom';
import { requirePeople } from '@/lib/gedcom/read-gedcom-file';
import { ENTITLEMENT } from '@/lib/premium/entitlement';
import { createStory } from '@/lib/stories/create-story';
import type { NodeDevice } from '../node/node-device';
import { readWithDefaults } from './inspect-gedcom';
import { copyToDevice } from './run-command';

/** Imports each file in turn, with its first person as the storyteller and "no" to every question. */
export async function inspectFamily(
  device: NodeDevice,
  hostPaths: string[],
): Promise<unknown> {
  await device.database.write(transaction =>
    writeSetting(transaction, ENTITLEMENT, {
      isPremium: true,
      purchasedAt: null,
    }),
  );
  const { id: storyId } = await createStory(device, 'My story');
  for (const hostPath of hostPaths) {
    const path = await copyToDevice(device, hostPath);
    const file = requirePeople(
      await readWithDefaults(device, path, console.error),
    );
    const self = file.people.find(({ isPlaceholder }) => !isPlaceholder);
    await importGedcom(device, {
      file,
      storyId,
      identities: createIdentityChoices(self?.id ?? ''),
      inclusions: DEFAULT_INCLUSIONS,
      includesMoments: false,
    });
  }

  const { people, relations } = await device.database.read(connection =>
    readFamily(connection, storyId),
  );
  const graph = buildFamilyGraph(people, relations);
  const kinships = computeKinships(graph);
  return graph.nodes.map(({ person, parents }) => ({
    name: person.name,
    shortName: getShortName(person),
    kinship: kinships.get(person.id) ?? null,
    parentNames: parents.map(parent => parent.person.name),
  }));
}
