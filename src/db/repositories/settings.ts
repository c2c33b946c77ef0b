import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod';
import type { Connection, Transaction } from '../database';
import { settings } from '../schema/device';

/**
 * A value that belongs to this device. Each feature declares its own. Unlike a
 * flag of `FlagStore`, it is written in a transaction, and queries follow it.
 */
export interface Setting<Value> {
  key: string;
  /** A getter in the settings that a launch reads, so that zod loads only for a stored value. */
  schema: ZodType<Value>;
  defaultValue: Value;
}

export async function readSetting<Value>(
  connection: Connection,
  setting: Setting<Value>,
): Promise<Value> {
  const [row] = await connection
    .select()
    .from(settings)
    .where(eq(settings.key, setting.key));
  return row
    ? setting.schema.parse(JSON.parse(row.json))
    : setting.defaultValue;
}

export async function writeSetting<Value>(
  transaction: Transaction,
  setting: Omit<Setting<Value>, 'schema'>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(value);
  await transaction
    .insert(settings)
    .values({ key: setting.key, json })
    .onConflictDoUpdate({ target: settings.key, set: { json } });
}
