import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createWordVectorEmbedder } from '@/lib/search/word-vector-embedder';
import type { AssetReader } from '@/services/file-system';
import type { Services } from '@/services/services';
import { PROJECT_DIRECTORY } from '../project-directory';
import { createNodeArchiver } from './archiver';
import { createNodeFileSystem, resolveDevicePath } from './file-system';
import { createNodeImageProcessor } from './image-processor';
import { openNodeSqlDriver } from './sql-driver';

const DATABASE_FILE_NAME = 'heartwood.db';

export type NodeServices = Pick<
  Services,
  | 'archiver'
  | 'assetReader'
  | 'clock'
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
    embedder: createWordVectorEmbedder(assetReader),
    fileSystem: createNodeFileSystem(rootDirectory),
    imageProcessor: createNodeImageProcessor(rootDirectory),
    openSqlDriver: () =>
      Promise.resolve(
        openNodeSqlDriver(path.join(rootDirectory, DATABASE_FILE_NAME)),
      ),
  };
}
