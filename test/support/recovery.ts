import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { RECORD_TABLES } from '@/db/record-tables';
import { readSetting, type Setting } from '@/db/repositories/settings';
import { drafts } from '@/db/schema/device';
import { findRestorableSnapshot } from '@/lib/recovery/find-snapshot';
import { updateImageLinkFile } from '@/lib/recovery/image-link-file';
import { openAppDatabase } from '@/lib/recovery/open-app-database';
import { updatePrivacyFile } from '@/lib/recovery/privacy-file';
import { restoreSnapshot } from '@/lib/recovery/replace-database';
import { addCleanup } from './cleanups';
import type { TestServices } from './create-test-services';

export const PAGE_BYTE_COUNT = 4096;

export function getDatabaseHostPath({ rootDirectory }: TestServices) {
  return path.join(rootDirectory, 'heartwood.db');
}

/** `pageNumber` counts from 1, as in SQLite. */
export function zeroPage(hostPath: string, pageNumber: number) {
  const end = pageNumber * PAGE_BYTE_COUNT;
  writeFileSync(
    hostPath,
    readFileSync(hostPath).fill(0, end - PAGE_BYTE_COUNT, end),
  );
}

/** Closes the database, and zeroes the first page of a table or an index. */
export async function damageTable(services: TestServices, name: string) {
  await services.database.close();
  const hostPath = getDatabaseHostPath(services);
  const connection = new Sqlite(hostPath);
  const pageNumber = connection
    .prepare('select rootpage from sqlite_schema where name = ?')
    .pluck()
    .get(name);
  connection.close();
  zeroPage(hostPath, pageNumber);
}

export async function emptyDatabaseFile(services: TestServices) {
  await services.database.close();
  writeFileSync(getDatabaseHostPath(services), '');
}

/** Closes the database, and opens it as a launch does. */
export async function relaunch<Services extends TestServices>(
  services: Services,
) {
  await services.database.close();
  const database = await openAppDatabase(services);
  addCleanup(() => database.close());
  return { ...services, database };
}

export async function restoreOfferedSnapshot<Services extends TestServices>(
  services: Services,
) {
  const snapshot = await findRestorableSnapshot(services);
  await services.database.close();
  await restoreSnapshot(services, snapshot);
  return relaunch(services);
}

/** Maintenance updates its files before the loss, and runs on the recovery screen too. */
export async function loseDatabaseAfterMaintenance<
  Services extends TestServices,
>(services: Services) {
  await updatePrivacyFile(services);
  await updateImageLinkFile(services);
  await emptyDatabaseFile(services);
  const phone = await relaunch(services);
  await updatePrivacyFile(phone);
  await updateImageLinkFile(phone);
  return phone;
}

export async function recoverFromSnapshot<Services extends TestServices>(
  services: Services,
) {
  return restoreOfferedSnapshot(await loseDatabaseAfterMaintenance(services));
}

export function readPhoneSetting<Value>(
  { database }: TestServices,
  setting: Setting<Value>,
) {
  return database.read(connection => readSetting(connection, setting));
}

export function readAllRows({ database }: TestServices) {
  const tables = [...Object.values(RECORD_TABLES), drafts];
  return database.read(connection =>
    Promise.all(tables.map(table => connection.select().from(table))),
  );
}

export function listPhotoFileNames({ rootDirectory }: TestServices) {
  return readdirSync(path.join(rootDirectory, 'documents/photos'));
}

/** Lists the device's files whose bytes hold `text`. */
export function findFilesWithText(
  { rootDirectory }: TestServices,
  text: string,
) {
  return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .filter(hostPath => readFileSync(hostPath).includes(text))
    .map(hostPath => path.relative(rootDirectory, hostPath));
}
