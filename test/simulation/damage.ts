// Only the first device is damaged, and only where the second holds a good copy.
import { sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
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

export function damageFile(
  [device, otherDevice]: SimulatedDevice[],
  random: Random,
) {
  const path = random.pickItem(
    [...device.files.keys()].filter(key => otherDevice.files.has(key)),
  );
  if (!path) return;
  const bytes = device.files.get(path);
  device.files.set(
    path,
    random.isChosen(50) ? bytes.subarray(1) : bytes.map(byte => byte + 1),
  );
}
