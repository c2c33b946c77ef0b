import { randomUUID } from 'node:crypto';
import { insertRecordsImplicitly, updateRecords } from '@/db/records';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { createSyncedPhones } from '../../support/cloud';
import { readMoment } from '../../support/factories';

describe('a record that one phone derives and edits, and another derives later', () => {
  async function deriveOnBothPhones() {
    const { first, second, moment, syncPhones } = await createSyncedPhones();
    const id = randomUUID();
    const content = { ...(await readMoment(first, moment.id)), id };
    await first.database.write(async transaction => {
      await insertRecordsImplicitly(transaction, 'moment', [content]);
      await updateRecords(transaction, 'moment', [id], { title: 'Edited' });
    });
    second.clock.advanceDays(1);
    await second.database.write(transaction =>
      insertRecordsImplicitly(transaction, 'moment', [content]),
    );
    await syncPhones(first, second, first);
    return { second, id };
  }

  it('has the edit', async () => {
    const { second, id } = await deriveOnBothPhones();

    expect((await readMoment(second, id)).title).toBe('Edited');
  });

  it('has no replaced wording', async () => {
    const { second, id } = await deriveOnBothPhones();

    expect(
      await second.database.read(connection =>
        listReplacedWordings(connection, [id]),
      ),
    ).toEqual([]);
  });
});
