import { z } from 'zod';
import type { StoryRecords } from '../backup/build-manifest';
import { getParsedNames } from '../family/matching/parse-names';
import { getShortName } from '../family/person-text';
import { getSubjectName } from '../family/subject';
import { createNameSchema } from '../name';
import { MAX_NARRATOR_NAME_LENGTH } from '../narration-form';
import type { Person } from '../person';
import { collectTaggedIds } from '../shareable-story';

export const senderFormSchema = z.object({
  senderName: createNameSchema(
    MAX_NARRATOR_NAME_LENGTH,
    'Type a name, so that everyone knows whose words these are.',
  ),
});

export function formatSentTitle(senderName: string): string {
  return `Moments from ${senderName}`;
}

/** Narrows a shareable story to its moments and the people in them, and names every narrator. */
export function selectSentRecords<Records extends StoryRecords>(
  records: Records,
  senderName: string,
): Records {
  const taggedIds = collectTaggedIds(records.moments);
  const ownerIds = new Set([
    ...taggedIds,
    ...records.moments.map(({ id }) => id),
  ]);
  const self = records.people.find(({ isSelf }) => isSelf);
  const storytellerName = getSubjectName(records.story, self) ?? senderName;
  return {
    ...records,
    story: {
      ...records.story,
      name: formatSentTitle(senderName),
      // Null would print the default, which is about the storyteller's birth.
      subtitle: '',
      dedication: '',
      coverPhotoId: null,
    },
    people: records.people
      .filter(({ id }) => taggedIds.has(id))
      // The user chose moments, and has not reread what they wrote about each person.
      .map(person => ({ ...person, note: '', listLabel: null })),
    relations: records.relations.filter(({ fromPersonId, toPersonId }) =>
      [fromPersonId, toPersonId].every(id => taggedIds.has(id)),
    ),
    photos: records.photos.filter(({ ownerId }) => ownerIds.has(ownerId)),
    narrations: records.narrations.map(narration => ({
      ...narration,
      narratorName: narration.narratorName ?? storytellerName,
    })),
  };
}

/** Empty for a name such as "Me", which would mean nothing to a relative. */
export function getNarratorProposal(
  person: Omit<Person, 'storyId'> | null | undefined,
): string {
  return person && getParsedNames(person).firstNames.length > 0
    ? getShortName(person)
    : '';
}
