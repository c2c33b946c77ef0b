import { readdirSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { RECORD_TABLES } from '@/db/record-tables';
import { findActiveStory } from '@/db/repositories/stories';
import { settings } from '@/db/schema/device';
import type { Manifest } from '@/domain/backup/manifest';
import { createBackup } from '@/lib/backup/create-backup';
import { readBackup } from '@/lib/backup/read-backup';
import { readStoryRecords } from '@/lib/backup/read-story-records';
import { restoreBackup } from '@/lib/backup/restore-backup';
import type { TaskOptions } from '@/lib/cancellation';
import type { TestServices } from './create-test-services';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  writeCacheFile,
} from './factories';
import { addTestPerson, addTestSelf } from './family-factories';

export type ZipFiles = Record<string, Uint8Array>;

export function createTaskOptions(overrides: Partial<TaskOptions> = {}) {
  const { signal } = new AbortController();
  return { signal, onProgress: () => {}, ...overrides };
}

/** A story with one moment, its photo, and a mother and daughter. */
export async function createSmallStory() {
  const story = await createTestStory();
  const self = await addTestSelf(story);
  await addTestPerson(story, 'Edith', { kind: 'parent', anchorId: self.id });
  const photo = await importTestPhoto(story);
  await addMoment(story, {
    title: 'Whitby',
    photos: [photo],
    personIds: [self.id],
  });
  return { ...story, photoId: photo.id };
}

export function readActiveRecords({ database }: TestServices) {
  return database.read(async connection =>
    readStoryRecords(connection, await findActiveStory(connection)),
  );
}

export async function backUpStory(
  services: TestServices,
  { isFamilyCopy = false, options = createTaskOptions() } = {},
) {
  const story = await services.database.read(findActiveStory);
  const file = await createBackup(services, { story, isFamilyCopy }, options);
  return { ...file, bytes: await services.fileSystem.readBytes(file.path) };
}

export async function backUpToFiles(
  services: TestServices,
  options?: { isFamilyCopy: boolean },
): Promise<ZipFiles> {
  return unzipSync((await backUpStory(services, options)).bytes);
}

export async function readBackupBytes(
  services: TestServices,
  bytes: Uint8Array,
) {
  return readBackup(
    services,
    await writeCacheFile(services, bytes),
    createTaskOptions(),
  );
}

export async function restoreBytes(
  services: TestServices,
  bytes: Uint8Array,
  replacedStoryId: string | null = null,
) {
  const backup = await readBackupBytes(services, bytes);
  const request = { backup, replacedStoryId };
  const result = await restoreBackup(services, request, createTaskOptions());
  return { ...result, backup };
}

/** Zips `files` again, after `edit` has changed their manifest. */
export function editManifest(
  files: ZipFiles,
  edit: (manifest: Manifest) => unknown,
) {
  const manifest = JSON.parse(strFromU8(files['backup.json']));
  edit(manifest);
  return zipSync({
    ...files,
    'backup.json': strToU8(JSON.stringify(manifest)),
  });
}

/** Every record, setting and stored photo file of a device. */
export async function readDeviceState({
  database,
  rootDirectory,
}: TestServices) {
  const tables = [...Object.values(RECORD_TABLES), settings];
  return {
    rows: await database.read(connection =>
      Promise.all(tables.map(table => connection.select().from(table))),
    ),
    photoFiles: readdirSync(path.join(rootDirectory, 'documents/photos')),
  };
}

/** Makes the call at `failureIndex`, counted over all of `objects`' methods, reject. */
export function injectFailure(objects: object[], failureIndex: number) {
  let callCount = 0;
  const spies = objects.flatMap(object =>
    Object.entries(object)
      .filter(([, value]) => typeof value === 'function')
      .map(([name, method]) =>
        jest
          .spyOn(object as Record<string, typeof method>, name)
          .mockImplementation((...args: unknown[]) =>
            callCount++ === failureIndex
              ? Promise.reject(new Error(`injected failure in ${name}`))
              : method(...args),
          ),
      ),
  );
  /** Removes the injection, and returns whether the failure was reached. */
  return () => {
    spies.forEach(spy => spy.mockRestore());
    return callCount > failureIndex;
  };
}
