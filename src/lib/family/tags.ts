import { union, without } from 'es-toolkit';
import type { Connection, Transaction } from '@/db/database';
import { updateRecords } from '@/db/records';
import { listMomentTags, listUntaggedMoments } from '@/db/repositories/tags';
import { isNameInText, listMentionNames } from '@/domain/family/mentions';
import type { Moment } from '@/domain/moment';
import type { Person } from '@/domain/person';
import { createSnippet } from '@/domain/search/highlights';
import { parsePhrases } from '@/domain/search/phrases';
import type { AppServices } from '../app-services';

const SNIPPET_LENGTH = 60;

export interface Mention {
  moment: Moment;
  /** The words around the name. Null when only the title has it. */
  snippet: string | null;
}

/** Lists the moments whose words name `person`, and in which they are not tagged. */
export async function readMentions(
  connection: Connection,
  person: Person,
): Promise<Mention[]> {
  const names = listMentionNames(person);
  const moments = await listUntaggedMoments(connection, person, names);
  return moments.flatMap((moment): Mention[] => {
    const name = names.find(other => isNameInText(moment.text, other));
    if (name)
      return [
        {
          moment,
          snippet: createSnippet(
            moment.text,
            parsePhrases(name),
            SNIPPET_LENGTH,
          ),
        },
      ];
    return names.some(other => isNameInText(moment.title, other))
      ? [{ moment, snippet: null }]
      : [];
  });
}

export function tagPerson(
  { database }: Pick<AppServices, 'database'>,
  personId: string,
  momentIds: string[],
): Promise<void> {
  return database.write(transaction =>
    writeTags(transaction, personId, momentIds, true),
  );
}

/** Adds or removes one person's tag, and leaves each moment's other tags as they are. */
export async function writeTags(
  transaction: Transaction,
  personId: string,
  momentIds: string[],
  isTagged: boolean,
): Promise<void> {
  for (const { id, personIds } of await listMomentTags(
    transaction,
    momentIds,
  )) {
    await updateRecords(transaction, 'moment', [id], {
      personIds: isTagged
        ? union(personIds, [personId])
        : without(personIds, personId),
    });
  }
}
