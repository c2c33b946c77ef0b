// Usage: npm run -s inspect -- KIND FILE
// Prints as JSON what the app reads from FILE, or exits 1 with the user's message.
import { withTemporaryDevice, type NodeDevice } from '../node/node-device';
import { inspectBackup } from './inspect-backup';
import { inspectGedcom } from './inspect-gedcom';
import { inspectPhoto } from './inspect-photo';
import { copyToDevice, runCommand } from './run-command';

type Inspector = (device: NodeDevice, path: string) => Promise<unknown>;

const INSPECTORS: Record<string, Inspector> = {
  backup: inspectBackup,
  gedcom: inspectGedcom,
  photo: inspectPhoto,
};

runCommand(async (kind = '', hostPath = '') => {
  const inspector = INSPECTORS[kind];
  if (!inspector || !hostPath) {
    throw new Error(
      `usage: inspect <${Object.keys(INSPECTORS).join('|')}> FILE`,
    );
  }
  const result = await withTemporaryDevice(async device =>
    inspector(device, await copyToDevice(device, hostPath)),
  );
  console.log(JSON.stringify(result));
});
