import { mapValues } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { createPersonInput } from '@/domain/family/person-input';
import { linkRelative } from '@/lib/family/relatives';
import { markAsSelf, savePerson } from '@/lib/family/save-person';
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
  const people = mapValues(PEOPLE, (person: DemoPerson) => ({
    ...person,
    id: createUuid(),
    storyId,
  }));
  for (const [key, person] of Object.entries(people)) {
    const { birth, death, hasPortrait, ...fields } = person;
    await savePerson(
      device,
      createPersonInput({
        ...fields,
        birth: parsePartialDate(birth),
        death: death ? parsePartialDate(death) : null,
        portrait: hasPortrait
          ? await importIllustration(device, `portrait-${key}`)
          : null,
      }),
    );
  }
  await markAsSelf(device, people.margaret);

  for (const couple of COUPLES) {
    const {
      partnerKeys,
      qualifier = 'married',
      childKeys,
      adoptedChildKeys = [],
    } = couple;
    const anchorId = people[partnerKeys[0]].id;
    const partner = people[partnerKeys[1]];
    await linkRelative(device, partner, {
      kind: 'partner',
      anchorId,
      qualifier,
    });
    for (const childKey of [...childKeys, ...adoptedChildKeys]) {
      await linkRelative(device, people[childKey], {
        kind: 'child',
        anchorId,
        otherParentId: partner.id,
        qualifier: adoptedChildKeys.includes(childKey) ? 'adoptive' : null,
      });
    }
  }
  return mapValues(people, ({ id }) => id);
}
