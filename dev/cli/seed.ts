// Usage: tsx dev/cli/seed.ts SEED_NAME DIRECTORY
import { getEmbeddingIndex } from '@/lib/search/embedding-index';
import { updateKeywordIndex } from '@/lib/search/keyword-search';
import { openNodeDevice, type NodeDevice } from '../node/node-device';

/** What each file in dev/seeds/ exports. */
interface SeedModule {
  seedDevice(device: NodeDevice): Promise<void>;
}

async function runSeed(seedName = '', directory = ''): Promise<void> {
  const seed = (await import(`../seeds/${seedName}.ts`)) as SeedModule;
  const device = await openNodeDevice(directory);
  await seed.seedDevice(device);
  // A phone that holds this story would have indexed it long ago.
  await updateKeywordIndex(device);
  await getEmbeddingIndex(device).updateEmbeddings(
    new AbortController().signal,
  );
  await device.database.close();
}

void runSeed(...process.argv.slice(2));
