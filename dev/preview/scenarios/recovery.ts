import { DATABASE_FILE_NAME } from '@/services/sql-driver';
import type { Services } from '@/services/services';
import type { Scenarios } from '../scenario';

/** Deletes the database before its first use, and not again after a reload. */
function loseDatabaseOnce({
  databaseDirectory,
  fileSystem,
  openSqlDriver,
}: Services): Partial<Services> {
  const markerPath = `${fileSystem.documentsDirectory}/database-lost`;
  return {
    openSqlDriver: async fileName => {
      if (!(await fileSystem.getFileInfo(markerPath))) {
        await fileSystem.deletePath(
          `${databaseDirectory}/${DATABASE_FILE_NAME}`,
        );
        await fileSystem.writeBytes(markerPath, new Uint8Array());
      }
      return openSqlDriver(fileName);
    },
  };
}

export const scenarios: Scenarios = {
  'database-lost': {
    description: 'The database is gone, and there is a snapshot',
    seed: 'demo-with-snapshot',
    overrideServices: loseDatabaseOnce,
  },
  'database-lost-no-snapshot': {
    description: 'The database is gone, and only the photos remain',
    seed: 'demo',
    overrideServices: loseDatabaseOnce,
  },
};
