import { UserFacingError } from '@/domain/errors';
import type { SqlDriver } from '@/services/sql-driver';
import migrations from '../../drizzle/migrations.json';
import { runInTransaction } from './transaction';

class NewerDatabaseError extends UserFacingError {
  constructor(version: number) {
    super(
      `user_version ${version} is newer than the supported ${migrations.length}`,
      'Your story was saved by a newer version of Heartwood. Update the app to open it.',
    );
  }
}

/** Applies all pending migrations or none. `user_version` counts the applied ones. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const rows = await driver.queryRows('pragma user_version', []);
  const version = Number(rows[0]?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError(version);
  if (version === migrations.length) return;

  await runInTransaction(driver, async () => {
    for (const statement of migrations.slice(version).flat()) {
      await driver.runStatement(statement, []);
    }
    await driver.runStatement(`pragma user_version = ${migrations.length}`, []);
  });
}
