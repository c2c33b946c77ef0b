import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import type { AssetReader } from '@/services/file-system';

type MapFileReader<Content> = (
  assetReader: AssetReader,
  fileName: string,
) => Promise<Content>;

/** Returns a reader of one kind of file, which keeps the most recently used ones parsed. */
export function createMapFileReader<Content>(
  schema: z.ZodType<Content>,
  maxCachedFileCount: number,
): MapFileReader<Content> {
  const caches = new WeakMap<AssetReader, Map<string, Promise<Content>>>();

  return async (assetReader, fileName) => {
    const cache =
      caches.get(assetReader) ?? new Map<string, Promise<Content>>();
    caches.set(assetReader, cache);
    const content =
      cache.get(fileName) ??
      assetReader
        .readAsset(`map/${fileName}`)
        .then(bytes => schema.parse(JSON.parse(strFromU8(bytes))));

    // A Map iterates in insertion order, so its first key is the least recently used.
    cache.delete(fileName);
    cache.set(fileName, content);
    const [oldestFileName = fileName] = cache.keys();
    if (cache.size > maxCachedFileCount) cache.delete(oldestFileName);

    try {
      return await content;
    } catch (error) {
      cache.delete(fileName);
      throw error;
    }
  };
}
