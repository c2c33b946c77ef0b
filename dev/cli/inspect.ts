// Usage: npm run -s inspect -- KIND FILE, or: family FILE...
// Prints as JSON what the app reads from FILE, or exits 1 with the user's message.
import { basename } from 'node:path';
import { withTemporaryDevice, type NodeDevice } from '../node/node-device';
import { inspectBackup } from './inspect-backup';
import { inspectFamily } from './inspect-family';
import { inspectGedcom } from './inspect-gedcom';
import { inspectPhoto } from './inspect-photo';
import { inspectPrints } from './inspect-prints';
import { copyToDevice, runCommand } from './run-command';

type Inspector = (
  device: NodeDevice,
  path: string,
  fileName: string,
) => Promise<unknown>;

const INSPECTORS: Record<string, Inspector> = {
  backup: inspectBackup,
  gedcom: inspectGedcom,
  photo: inspectPhoto,
  prints: inspectPrints,
};

runCommand(async (kind = '', ...hostPaths) => {
  const inspector = INSPECTORS[kind];
  const [hostPath] = hostPaths;
  if (!hostPath || !(inspector ?? kind === 'family')) {
    throw new Error(
      `usage: inspect <${Object.keys(INSPECTORS).join('|')}> FILE, or inspect family FILE...`,
    );
  }
  const result = await withTemporaryDevice(async device =>
    inspector
      ? inspector(
          device,
          await copyToDevice(device, hostPath),
          basename(hostPath),
        )
      : inspectFamily(device, hostPaths),
  );
  console.log(JSON.stringify(result));
});
