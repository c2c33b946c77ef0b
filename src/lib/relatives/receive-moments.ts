import { isEqual } from 'es-toolkit';
import type { Connection, Transaction } from '@/db/database';
import { insertRecords } from '@/db/records';
import { createIdMapper, type IdMapper } from '@/domain/backup/build-records';
import type { BackupPhoto, Manifest } from '@/domain/backup/manifest';
import { UserFacingError } from '@/domain/errors';
import { hasEffect } from '@/domain/relatives/plan-moments';
import {
  planReceive,
  type ReceiveChoices,
  type ReceivePlan,
} from '@/domain/relatives/plan-receive';
import {
  buildReceivedRecords,
  type ReceivedRecords,
} from '@/domain/relatives/received-records';
import { senderFormSchema } from '@/domain/relatives/sent-story';
import type { Story } from '@/domain/story';
import type { AppServices } from '../app-services';
import type { PhotoServices } from '../backup/extract-attachments';
import {
  importWithAttachments,
  listAttachmentIds,
  type AttachmentIds,
} from '../backup/import-with-attachments';
import {
  applyRestoredFiles,
  type RestoredFiles,
} from '../backup/restore-attachments';
import type { TaskOptions } from '../cancellation';
import { insertPhotos } from '../photos/write-photos';
import { assertCanAdd } from '../premium/entitlement';
import type { ReceivedFile } from './read-received-file';
import { readReceiveTarget } from './read-receive-target';
import type { Receipt } from './receive-history';
import { writeReceipt } from './write-receipt';

interface ReceiveRequest {
  file: ReceivedFile;
  story: Story;
  choices: ReceiveChoices;
}

/** Adds all that `choices` accept, or nothing. Returns null when the story already has it all. */
export async function receiveMoments(
  services: PhotoServices & Pick<AppServices, 'clock' | 'database'>,
  { file, story, choices }: ReceiveRequest,
  options: TaskOptions,
): Promise<Receipt | null> {
  const { manifest } = file;
  const { senderName } = senderFormSchema.parse(choices);
  const mapId = createIdMapper(manifest);
  const time = services.clock.getTime();
  const readPlan = async (
    connection: Connection,
  ): Promise<{ plan: ReceivePlan; records: ReceivedRecords }> => {
    const target = await readReceiveTarget(connection, story);
    const plan = planReceive(manifest, choices, target);
    const records = buildReceivedRecords(plan, {
      manifest,
      target,
      senderName,
      mapId,
      time,
    });
    await assertCanAdd(connection, story.id, 'moments', records.moments.length);
    return { plan, records };
  };

  const expected = await services.database.read(readPlan);
  if (!expected.plan.moments.some(hasEffect)) return null;
  const attachmentIds = listAttachmentIds(expected.records);
  const archive = {
    ...file,
    manifest: selectAttachments(manifest, toIdSet(attachmentIds), mapId),
  };
  return importWithAttachments(
    services,
    { archive, mapId, attachmentIds },
    async (transaction, files) => {
      // Sync may have changed the story while the files were extracted.
      const { plan, records } = await readPlan(transaction);
      const storedIds = [...files.checksumsById.keys(), ...files.recordingIds];
      if (!isEqual(toIdSet(listAttachmentIds(records)), new Set(storedIds))) {
        throw new UserFacingError(
          `the stored attachments differ from those that the plan for storyId ${story.id} needs`,
          'Your story changed just as these were being added, so nothing was. Please try again.',
        );
      }
      await insertReceivedRecords(transaction, records, files);
      return writeReceipt(transaction, story.id, { plan, records, choices });
    },
    options,
  );
}

function toIdSet({ imageIds, recordingIds }: AttachmentIds): Set<string> {
  return new Set([...imageIds, ...recordingIds]);
}

/** Leaves only the photos and recordings whose new ids are in `attachmentIds`. */
function selectAttachments(
  manifest: Manifest,
  attachmentIds: Set<string>,
  mapId: IdMapper,
): Manifest {
  const isNeeded = ({ id }: { id: string }): boolean =>
    attachmentIds.has(mapId(id));
  const selectPhotos = <Owner extends { photos: BackupPhoto[] }>(
    owner: Owner,
  ): Owner => ({ ...owner, photos: owner.photos.filter(isNeeded) });
  return {
    ...manifest,
    moments: manifest.moments.map(selectPhotos),
    people: manifest.people.map(selectPhotos),
    narrations: manifest.narrations.filter(isNeeded),
  };
}

async function insertReceivedRecords(
  transaction: Transaction,
  { people, moments, narrations, photos }: ReceivedRecords,
  files: RestoredFiles,
): Promise<void> {
  await insertRecords(transaction, 'person', people);
  await insertRecords(transaction, 'moment', moments);
  await insertRecords(transaction, 'narration', narrations);
  await insertPhotos(
    transaction,
    photos.map(photo => applyRestoredFiles(photo, files)),
  );
}
