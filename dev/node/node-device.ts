import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase, type Database } from '@/db/database';
import { createNodeServices, type NodeServices } from './node-services';

/** A simulated phone with its database open. Use cases take it as their services. */
export type NodeDevice = NodeServices & {
  database: Database;
  rootDirectory: string;
};

export async function openNodeDevice(
  rootDirectory: string,
): Promise<NodeDevice> {
  const services = createNodeServices(rootDirectory);
  return { ...services, rootDirectory, database: await openDatabase(services) };
}

/** Runs `callback` on a new, empty device, and deletes the device afterwards. */
export async function withTemporaryDevice<T>(
  callback: (device: NodeDevice) => Promise<T>,
): Promise<T> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'heartwood-'));
  const device = await openNodeDevice(rootDirectory);
  try {
    return await callback(device);
  } finally {
    await device.database.close();
    await rm(rootDirectory, { recursive: true });
  }
}
