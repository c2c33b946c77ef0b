import { findSelf } from '@/db/repositories/people';
import { getLocalDate } from '@/domain/dates';
import { parseQuery, type SearchQuery } from '@/domain/search/query';
import { joinTerms } from '@/domain/search/tokens';
import type { AppServices } from '../app-services';

/** Parses `input`, counting an age from the birth of the person whose story it is. */
export async function readQuery(
  { clock, database }: Pick<AppServices, 'clock' | 'database'>,
  storyId: string,
  input: string,
): Promise<SearchQuery> {
  const self = await database.read(connection => findSelf(connection, storyId));
  const names = [self?.name, self?.shortName, self?.listLabel].join(' ');
  return parseQuery(input, {
    subject: {
      nameTerms: joinTerms(names).split(' '),
      birth: self?.birth ?? null,
    },
    today: getLocalDate(clock.getTime()),
  });
}
