import { compact, omit } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import type { ReceiveChoices } from '@/domain/relatives/choices';
import { getConfirmationKey } from '@/domain/relatives/origins';
import type { ReceivePlan } from '@/domain/relatives/plan-receive';
import type { ReceivedRecords } from '@/domain/relatives/received-records';
import {
  getReceiveHistorySetting,
  MAX_RECEIPT_COUNT,
  readContentHashes,
  type Receipt,
} from './receive-history';

/** Call it once `records` are inserted: it hashes them as they are stored. */
export async function writeReceipt(
  transaction: Transaction,
  storyId: string,
  {
    plan,
    records,
    choices,
  }: { plan: ReceivePlan; records: ReceivedRecords; choices: ReceiveChoices },
): Promise<Receipt> {
  const setting = getReceiveHistorySetting(storyId);
  const history = await readSetting(transaction, setting);
  const confirmedPersonIds = listConfirmedPeople(plan, choices);
  const readHashes = (
    kind: keyof Receipt['hashes'],
    items: { id: string }[],
  ): Promise<Record<string, number>> =>
    readContentHashes(
      transaction,
      kind,
      items.map(({ id }) => id),
    );
  const receipt = {
    id: createUuid(),
    receivedAt: transaction.clock.getTime(),
    momentCount: records.momentCount,
    hashes: {
      moment: await readHashes('moment', records.moments),
      person: await readHashes('person', records.people),
      narration: await readHashes('narration', records.narrations),
      photo: await readHashes('photo', records.photos),
      photoImage: await readHashes(
        'photoImage',
        records.photos.flatMap(({ adjusted, back }) =>
          compact([adjusted, back]),
        ),
      ),
    },
    addedTags: records.addedTags,
    confirmedKeys: Object.keys(confirmedPersonIds),
  };
  await writeSetting(transaction, setting, {
    receipts: [receipt, ...history.receipts].slice(0, MAX_RECEIPT_COUNT),
    confirmedPersonIds: {
      ...omit(history.confirmedPersonIds, listAddedKeys(plan)),
      ...confirmedPersonIds,
    },
  });
  return receipt;
}

/** A "yes" is remembered on the device, because the person's own record must not change. */
function listConfirmedPeople(
  { people }: ReceivePlan,
  { answers }: ReceiveChoices,
): Record<string, string> {
  const confirmedIds = new Set(
    answers.filter(({ isSame }) => isSame).map(answer => answer.filePersonId),
  );
  return Object.fromEntries(
    people.flatMap(({ fileNode: { person }, storyNode }) =>
      storyNode && confirmedIds.has(person.id)
        ? [[getConfirmationKey(person), storyNode.person.id]]
        : [],
    ),
  );
}

/** Adding someone as new takes back an earlier "yes" about them. */
function listAddedKeys({ people }: ReceivePlan): string[] {
  return people
    .filter(({ outcome }) => outcome === 'added')
    .map(({ fileNode }) => getConfirmationKey(fileNode.person));
}
