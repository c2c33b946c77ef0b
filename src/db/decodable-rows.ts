import { eq, type SQL } from 'drizzle-orm';
import type { Connection } from './database';
import type { RecordTable } from './record-tables';
import type { tombstones } from './schema/records';

/**
 * Runs `select` for `condition`, and leaves out each row with a damaged JSON
 * column. Drizzle alone would reject the whole result.
 */
export async function selectDecodableRows<Row>(
  connection: Connection,
  table: RecordTable | typeof tombstones,
  condition: SQL | undefined,
  select: (condition: SQL | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  const rows = await select(condition).catch(ignoreSyntaxError);
  if (rows) return rows;

  const decodedRows: Row[] = [];
  const keys = await connection
    .select({ id: table.id })
    .from(table)
    .where(condition);
  for (const { id } of keys) {
    const match = await select(eq(table.id, id)).catch(ignoreSyntaxError);
    decodedRows.push(...(match ?? []));
  }
  return decodedRows;
}

function ignoreSyntaxError(error: unknown): null {
  if (error instanceof SyntaxError) return null;
  throw error;
}
