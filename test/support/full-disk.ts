import type { OpenSqlDriver } from '@/services/sql-driver';

/**
 * Makes connections fail as SQLite does on a full disk: the -shm file of a
 * connection that is not exclusive cannot grow, and neither can the log at a commit.
 */
export function createFullDisk(openSqlDriver: OpenSqlDriver) {
  const disk = { isFull: true, openSqlDriver: openLimitedDriver };

  function rejectIfFull() {
    if (disk.isFull)
      throw Object.assign(new Error('disk is full'), { code: 'ENOSPC' });
  }

  async function openLimitedDriver(fileName?: string) {
    const driver = await openSqlDriver(fileName);
    let isExclusive = false;
    return {
      close: driver.close,
      queryRows: async (sql, params) => {
        isExclusive ||= sql.includes('locking_mode = exclusive');
        if (!isExclusive) rejectIfFull();
        return driver.queryRows(sql, params);
      },
      runStatement: async (sql, params) => {
        if (sql === 'commit') rejectIfFull();
        return driver.runStatement(sql, params);
      },
    };
  }
  return disk;
}
