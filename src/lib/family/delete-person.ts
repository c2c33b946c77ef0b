import { deleteRecords } from '@/db/records';
import type { AppServices } from '../app-services';

type Services = Pick<AppServices, 'database'>;

/** Marks only the person, so their relations and tags return on restore. */
export function deletePerson(
  { database }: Services,
  personId: string,
): Promise<void> {
  return database.write(transaction =>
    deleteRecords(transaction, 'person', [personId]),
  );
}
