// Usage: tsx dev/cli/seed.ts SEED_NAME DIRECTORY
import { updateSearchIndexes } from '../demo/update-search-indexes';
import { openNodeDevice, type NodeDevice } from '../node/node-device';

/** What each file in dev/seeds/ exports. */
interface SeedModule {
  seedDevice(device: NodeDevice): Promise<void>;
}

async function runSeed(seedName = '', directory = ''): Promise<void> {
  const seed = (await import(`../seeds/${seedName}.ts`)) as SeedModule;
  const device = await openNodeDevice(directory);
  await seed.seedDevice(device);
  await updateSearchIndexes(device);
  await device.database.close();
}

void runSeed(...process.argv.slice(2));
