// Usage: npm run -s inspect -- KIND FILE
// Prints as JSON what the app reads from FILE, or exits 1 with the user's message.
import { copyFile } from 'node:fs/promises';
import { UserFacingError } from '@/domain/errors';
import { resolveDevicePath } from '../node/file-system';
import { withTemporaryDevice, type NodeDevice } from '../node/node-device';
import { inspectBackup } from './inspect-backup';
import { inspectGedcom } from './inspect-gedcom';
import { inspectPhoto } from './inspect-photo';

type Inspector = (device: NodeDevice, path: string) => Promise<unknown>;

const INSPECTORS: Record<string, Inspector> = {
  backup: inspectBackup,
  gedcom: inspectGedcom,
  photo: inspectPhoto,
};

async function inspectFile(kind = '', hostPath = ''): Promise<unknown> {
  const inspector = INSPECTORS[kind];
  if (!inspector || !hostPath) {
    throw new Error(
      `usage: inspect <${Object.keys(INSPECTORS).join('|')}> FILE`,
    );
  }
  return withTemporaryDevice(async device => {
    const path = `${device.fileSystem.cacheDirectory}/input`;
    await copyFile(hostPath, resolveDevicePath(device.rootDirectory, path));
    return inspector(device, path);
  });
}

inspectFile(...process.argv.slice(2)).then(
  result => console.log(JSON.stringify(result)),
  (error: unknown) => {
    console.error(
      error instanceof UserFacingError ? error.userMessage : String(error),
    );
    process.exitCode = 1;
  },
);
