import type { OpenSqlDriver, SqlDriver, SqlValue } from '@/services/sql-driver';

/** A simulated phone's connections, one for each file. The first statement opens it. */
export class SqlConnections {
  private readonly driversByFileName = new Map<string, Promise<SqlDriver>>();
  private readonly openSqlDriver: OpenSqlDriver;

  constructor(openSqlDriver: OpenSqlDriver) {
    this.openSqlDriver = openSqlDriver;
  }

  async runStatement(
    fileName: string,
    sql: string,
    params: SqlValue[],
  ): Promise<void> {
    await (await this.getDriver(fileName)).runStatement(sql, params);
  }

  async queryRows(
    fileName: string,
    sql: string,
    params: SqlValue[],
  ): Promise<unknown[][]> {
    return (await this.getDriver(fileName)).queryRows(sql, params);
  }

  async close(fileName: string): Promise<void> {
    const driver = this.driversByFileName.get(fileName);
    this.driversByFileName.delete(fileName);
    await (await driver)?.close();
  }

  async closeAll(): Promise<void> {
    for (const fileName of this.driversByFileName.keys())
      await this.close(fileName);
  }

  private getDriver(fileName: string): Promise<SqlDriver> {
    const driver =
      this.driversByFileName.get(fileName) ?? this.openSqlDriver(fileName);
    this.driversByFileName.set(fileName, driver);
    return driver;
  }
}
