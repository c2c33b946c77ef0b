import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, but binds one parameter, so `values` may be of any length. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
