import { DATABASE_FILE_NAME, type SqlDriver } from '@/services/sql-driver';
import type { SqlConnections } from '../host/sql-connections';
import { createRemoteService } from '../remote-device';

export function createRemoteSqlDriver(
  deviceId: string,
  fileName = DATABASE_FILE_NAME,
): SqlDriver {
  const connections = createRemoteService<SqlConnections>(
    deviceId,
    'sqlConnections',
    ['runStatement', 'queryRows', 'close'],
  );
  let isOpen = true;
  // The host would open the file again for a statement that follows `close`.
  function assertOpen(): void {
    if (!isOpen) throw new Error(`connection to ${fileName} is closed`);
  }

  return {
    runStatement: async (sql, params) => {
      assertOpen();
      await connections.runStatement(fileName, sql, params);
    },
    queryRows: async (sql, params) => {
      assertOpen();
      return connections.queryRows(fileName, sql, params);
    },
    close: async () => {
      if (!isOpen) return;
      isOpen = false;
      await connections.close(fileName);
    },
  };
}
