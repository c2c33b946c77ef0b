import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { memoize } from 'es-toolkit';
import {
  createNodeServices,
  type NodeServices,
} from '../../node/node-services';
import { PROJECT_DIRECTORY } from '../../project-directory';
import { SqlConnections } from './sql-connections';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache', 'preview');

/** What the browser can call on one simulated phone. */
type HostedDevice = NodeServices & { sqlConnections: SqlConnections };

const openDevices = new Map<string, HostedDevice>();

export function getDeviceDirectory(deviceId: string): string {
  return path.join(PREVIEW_DIRECTORY, 'devices', deviceId);
}

export function getDevice(deviceId: string): HostedDevice {
  const device = openDevices.get(deviceId);
  if (!device)
    throw new Error(`deviceId ${deviceId} is not open: reload the page`);
  return device;
}

/** A page load is an app launch: it ends the last connections and their transactions. */
export async function launchDevice(
  deviceId: string,
  seedName: string,
): Promise<void> {
  await openDevices.get(deviceId)?.sqlConnections.closeAll();
  const directory = getDeviceDirectory(deviceId);
  if (!existsSync(directory)) {
    const stagingDirectory = `${directory}.staging`;
    await cp(await createTemplate(seedName), stagingDirectory, {
      recursive: true,
    });
    await rename(stagingDirectory, directory);
  }
  const services = createNodeServices(directory);
  openDevices.set(deviceId, {
    ...services,
    sqlConnections: new SqlConnections(services.openSqlDriver),
  });
}

/** Seeds once for each run of the server, in a process of its own so that pages stay responsive. */
export const createTemplate = memoize(
  async (seedName: string): Promise<string> => {
    const directory = path.join(PREVIEW_DIRECTORY, 'templates', seedName);
    await rm(directory, { recursive: true, force: true });
    await mkdir(directory, { recursive: true });
    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'dev/cli/seed.ts', seedName, directory],
      { cwd: PROJECT_DIRECTORY },
    );
    return directory;
  },
);
