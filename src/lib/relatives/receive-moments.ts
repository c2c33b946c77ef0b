import { isEqual } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { readUsedIds } from '@/db/repositories/used-ids';
import type { BackupPhoto, Manifest } from '@/domain/backup/manifest';
import { UserFacingError } from '@/domain/errors';
import type { ReceiveChoices } from '@/domain/relatives/choices';
import { planReceive, type ReceivePlan } from '@/domain/relatives/plan-receive';
import type { AttachmentIdMap } from '@/domain/relatives/received-attachments';
import { createIdDeriver } from '@/domain/relatives/received-ids';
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
import type { TaskOptions } from '../cancellation';
import { assertCanAdd } from '../premium/entitlement';
import { runInSlices } from '../time-slicing';
import { insertReceivedRecords } from './insert-received-records';
import type { ReceivedFile } from './read-received-file';
import { readReceiveTarget } from './read-receive-target';
import { RECEIVED_KINDS, type Receipt } from './receive-history';
import { writeReceipt } from './write-receipt';

interface ReceiveRequest {
  file: ReceivedFile;
  story: Story;
  choices: ReceiveChoices;
}

interface PreparedReceive {
  plan: ReceivePlan;
  records: ReceivedRecords;
}

/** Adds all that `choices` accept, or nothing. Returns null when the story already has it all. */
export async function receiveMoments(
  services: PhotoServices & Pick<AppServices, 'clock' | 'database'>,
  { file, story, choices }: ReceiveRequest,
  options: TaskOptions,
): Promise<Receipt | null> {
  const { manifest } = file;
  const { senderName } = senderFormSchema.parse(choices);
  const time = services.clock.getTime();
  const readPlan = async (connection: Connection): Promise<PreparedReceive> => {
    const target = await readReceiveTarget(connection, story);
    const usedIds = await readUsedIds(connection, RECEIVED_KINDS);
    const deriveId = createIdDeriver(story.id, usedIds);
    const plan = await runInSlices(
      planReceive(manifest, choices, target),
      options.signal,
    );
    const records = await runInSlices(
      buildReceivedRecords(plan, {
        manifest,
        target,
        senderName,
        deriveId,
        time,
      }),
      options.signal,
    );
    await assertCanAdd(connection, story.id, 'moments', records.moments.length);
    return { plan, records };
  };

  const expected = await services.database.read(readPlan);
  if (expected.records.momentCount === 0) return null;
  const attachmentIds = listAttachmentIds(expected.records);
  const { attachmentIdMap } = expected.records;
  const mapId = (fileId: string): string => {
    const id = attachmentIdMap.get(fileId);
    if (!id) throw new Error(`fileId ${fileId} is not in the plan`);
    return id;
  };
  const archive = {
    ...file,
    manifest: selectAttachments(
      manifest,
      toIdSet(attachmentIds),
      attachmentIdMap,
    ),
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
  attachmentIdMap: AttachmentIdMap,
): Manifest {
  const isNeeded = ({ id }: { id: string }): boolean =>
    attachmentIds.has(attachmentIdMap.get(id) ?? '');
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
