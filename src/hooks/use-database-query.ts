import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import type { Connection, Database } from '@/db/database';
import { useServices } from './use-services';

export interface DatabaseQuery<Data> {
  /** A name, then every value that `read` depends on. */
  key: QueryKey;
  /** A write to any of these tables runs `read` again. */
  tables: Table[];
  read: (connection: Connection) => Promise<Data>;
  isEnabled?: boolean;
  /** Keeps showing the last result while a changed `key` loads. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Data>(
  query: DatabaseQuery<Data>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery(toQueryOptions(database, query));
}

export function toQueryOptions<Data>(
  database: Database,
  query: DatabaseQuery<Data>,
): UseQueryOptions<Data> {
  return {
    queryKey: query.key,
    queryFn: () => database.read(query.read),
    meta: { tableNames: query.tables.map(getTableName) },
    enabled: query.isEnabled,
    placeholderData: query.keepsPreviousData ? keepPreviousData : undefined,
  };
}
