import { moments } from '@/db/schema/records';
import { listMentionNames } from '@/domain/family/mentions';
import type { Person } from '@/domain/person';
import { readMentions, tagPerson, type Mention } from '@/lib/family/tags';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Lists the moments whose words name `person`, and in which they are not tagged. */
export function useMentions(person: Person): Mention[] {
  const { data = [] } = useDatabaseQuery({
    key: ['mentions', person.id, listMentionNames(person)],
    tables: [moments],
    read: connection => readMentions(connection, person),
  });
  return data;
}

export function useTagPerson(
  personId: string,
  onTagged: () => void,
): (momentIds: string[]) => void {
  const services = useServices();
  return useMutation({
    mutationFn: (momentIds: string[]) =>
      tagPerson(services, personId, momentIds),
    onSuccess: onTagged,
  }).mutate;
}
