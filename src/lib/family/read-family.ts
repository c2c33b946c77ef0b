import type { Connection } from '@/db/database';
import { findSelf, listPeople, listRelations } from '@/db/repositories/people';
import { findStory } from '@/db/repositories/stories';
import { resolveStandIns, type StoredFamily } from '@/domain/family/stand-ins';
import { getSubjectName, type SubjectName } from '@/domain/family/subject';

export type { StoredFamily };

/** Reads the family as it is shown: without named placeholders or `standIn` relations. */
export async function readFamily(
  connection: Connection,
  storyId: string,
): Promise<StoredFamily> {
  return resolveStandIns(await readUnresolvedFamily(connection, storyId));
}

export async function readUnresolvedFamily(
  connection: Connection,
  storyId: string,
): Promise<StoredFamily> {
  return {
    people: await listPeople(connection, storyId),
    relations: await listRelations(connection, storyId),
  };
}

/** `readFamily`, with the name that the rules' refusals use. */
export async function readFamilyWithSubject(
  connection: Connection,
  storyId: string,
): Promise<StoredFamily & { subjectName: SubjectName }> {
  const story = await findStory(connection, storyId);
  return {
    ...(await readFamily(connection, storyId)),
    subjectName:
      story && getSubjectName(story, await findSelf(connection, storyId)),
  };
}
