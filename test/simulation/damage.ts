// Only the first device is damaged, and only where the second holds a good copy.
import { sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { countRecords } from '@/db/repositories/batch-keys';
import type { InMemoryCloudStore } from '../../dev/cloud/in-memory-cloud-store';
import { readAllRecords } from '../support/sync';
import type { Random } from './random';
import type { SimulatedDevice } from './simulated-device';

export const DAMAGED_TITLE = 'Damaged';

const ROW_DAMAGE = [
  `title = '${DAMAGED_TITLE}'`,
  `precision = 'dax'`,
  `place = '{'`,
  `deletion_count = deletion_count + 64`,
];

export async function damageRow(
  [device, otherDevice]: SimulatedDevice[],
  random: Random,
) {
  const otherRecords = await readAllRecords(otherDevice);
  const record = random.pickItem(
    (await readAllRecords(device)).filter(
      candidate =>
        candidate.kind === 'moment' &&
        candidate.content &&
        candidate.version.deletedAt === null &&
        otherRecords.some(other => isEqual(other, candidate)),
    ),
  );
  if (!record) return;
  await device.database.write(transaction =>
    transaction.run(
      sql`update moments set ${sql.raw(random.pickItem(ROW_DAMAGE))} where id = ${record.id} and row_checksum is not null`,
    ),
  );
}

/** A row stays damaged when a purge has removed every good copy. */
export async function hasDamagedRow(device: SimulatedDevice) {
  const rowCount = await device.database.read(countRecords);
  return (await readAllRecords(device)).length < rowCount;
}

export function damageFile(devices: SimulatedDevice[], random: Random) {
  const path = random.pickItem(listDamageablePaths(devices));
  if (!path) return;
  const [{ files }] = devices;
  const bytes = files.get(path);
  files.set(path, random.isChosen(50) ? bytes.subarray(1) : changeBytes(bytes));
}

/** Removes their objects too, so that the device's next pass would upload the damage. */
export function damageAllFiles(
  devices: SimulatedDevice[],
  { objects }: InMemoryCloudStore,
) {
  const [{ files }] = devices;
  for (const path of listDamageablePaths(devices)) {
    files.set(path, changeBytes(files.get(path)));
    for (const key of objects.keys()) {
      if (key.includes(getPhotoId(path))) objects.delete(key);
    }
  }
}

export function getPhotoId(path: string) {
  return /([\w-]+)\./.exec(path)[1];
}

function listDamageablePaths([device, otherDevice]: SimulatedDevice[]) {
  return [...device.files.keys()].filter(path => otherDevice.files.has(path));
}

function changeBytes(bytes: Uint8Array) {
  return bytes.map(byte => byte + 1);
}
