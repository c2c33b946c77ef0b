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

async function inspectFiles(
  device: NodeDevice,
  kind: string,
  hostPaths: string[],
): Promise<unknown> {
  const inspector = INSPECTORS[kind];
  const [hostPath] = hostPaths;
  if (hostPath && kind === 'family') return inspectFamily(device, hostPaths);
  if (hostPath && inspector) {
    const path = await copyToDevice(device, hostPath);
    return inspector(device, path, basename(hostPath));
  }
  throw new Error(
    `usage: inspect <${Object.keys(INSPECTORS).join('|')}> FILE, or inspect family FILE...`,
  );
}

runCommand(async (kind = '', ...hostPaths) => {
  const result = await withTemporaryDevice(device =>
    inspectFiles(device, kind, hostPaths),
  );
  console.log(JSON.stringify(result));
});
