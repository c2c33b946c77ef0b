// The phone cannot read drizzle/*.sql, so their statements are bundled as JSON.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(
  migration => migration.sql.map(statement => statement.trim()),
);

writeFileSync(
  'drizzle/migrations.json',
  `${JSON.stringify(migrations, null, 2)}\n`,
);
