import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createWordVectorEmbedder } from '@/lib/search/word-vector-embedder';
import type { AssetReader } from '@/services/file-system';
import type { Services } from '@/services/services';
import { DATABASE_FILE_NAME } from '@/services/sql-driver';
import { DATABASE_DIRECTORY } from '../device-directories';
import { PROJECT_DIRECTORY } from '../project-directory';
import { createNodeArchiver } from './archiver';
import { createNodeFileSystem, resolveDevicePath } from './file-system';
import { createNodeImageProcessor } from './image-processor';
import { openNodeSqlDriver } from './sql-driver';

export type NodeServices = Pick<
  Services,
  | 'archiver'
  | 'assetReader'
  | 'clock'
  | 'databaseDirectory'
  | 'embedder'
  | 'fileSystem'
  | 'imageProcessor'
  | 'openSqlDriver'
>;

/** The services that Node really provides, for a phone whose disk is `rootDirectory`. */
export function createNodeServices(rootDirectory: string): NodeServices {
  const assetDirectory = path.join(PROJECT_DIRECTORY, 'assets');
  const assetReader: AssetReader = {
    readAsset: async name =>
      new Uint8Array(await readFile(resolveDevicePath(assetDirectory, name))),
  };
  return {
    archiver: createNodeArchiver(rootDirectory),
    assetReader,
    clock: { getTime: () => Date.now() },
    databaseDirectory: DATABASE_DIRECTORY,
    embedder: createWordVectorEmbedder(assetReader),
    fileSystem: createNodeFileSystem(rootDirectory),
    imageProcessor: createNodeImageProcessor(rootDirectory),
    openSqlDriver: (fileName = DATABASE_FILE_NAME) =>
      Promise.resolve(
        openNodeSqlDriver(resolveDevicePath(rootDirectory, fileName)),
      ),
  };
}
