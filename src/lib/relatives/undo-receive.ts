import { omit } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { purgeRecords } from '@/db/purge';
import { deleteRecords } from '@/db/records';
import { listRelations } from '@/db/repositories/people';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { findStory } from '@/db/repositories/stories';
import { listStoryContents } from '@/db/repositories/story-contents';
import { listUnsavedEdits } from '@/db/repositories/unsaved-edits';
import type { AppServices } from '../app-services';
import { deleteDiscardedFiles } from '../photos/discarded-files';
import {
  getReceiveHistorySetting,
  readContentHashes,
  RECEIVED_KINDS,
  type Receipt,
} from './receive-history';
import { removeTags } from './write-tags';

/**
 * Removes for good what one receipt added, except what the user has since edited or
 * added to. `hasRetainedRecords` says whether anything stays for that reason.
 */
export async function undoReceive(
  services: Pick<AppServices, 'clock' | 'database' | 'fileSystem'>,
  storyId: string,
  receiptId: string,
): Promise<{ hasRetainedRecords: boolean }> {
  const hasRetainedRecords = await services.database.write(
    async transaction => {
      const setting = getReceiveHistorySetting(storyId);
      const history = await readSetting(transaction, setting);
      const receipt = history.receipts.find(({ id }) => id === receiptId);
      if (!receipt) return false;
      await writeSetting(transaction, setting, {
        receipts: history.receipts.filter(other => other !== receipt),
        confirmedPersonIds: omit(
          history.confirmedPersonIds,
          receipt.confirmedKeys,
        ),
      });

      await removeTags(transaction, receipt.addedTags);
      const { storedIds, uneditedIds } = await compareRecords(
        transaction,
        receipt,
      );
      const removedIds = await excludeUsedIds(
        transaction,
        storyId,
        uneditedIds,
      );
      for (const kind of RECEIVED_KINDS) {
        const ids = Object.keys(receipt.hashes[kind]).filter(id =>
          removedIds.has(id),
        );
        await deleteRecords(transaction, kind, ids);
        await purgeRecords(transaction, kind, ids);
      }
      return removedIds.size < storedIds.length;
    },
  );
  await deleteDiscardedFiles(services);
  return { hasRetainedRecords };
}

async function compareRecords(
  connection: Connection,
  { hashes }: Receipt,
): Promise<{ storedIds: string[]; uneditedIds: string[] }> {
  const storedIds = [];
  const uneditedIds = [];
  for (const kind of RECEIVED_KINDS) {
    const storedHashes = await readContentHashes(
      connection,
      kind,
      Object.keys(hashes[kind]),
    );
    for (const [id, hash] of Object.entries(storedHashes)) {
      storedIds.push(id);
      if (hash === hashes[kind][id]) uneditedIds.push(id);
    }
  }
  return { storedIds, uneditedIds };
}

/** Returns those of `candidateIds` that nothing which stays belongs to or refers to. */
async function excludeUsedIds(
  connection: Connection,
  storyId: string,
  candidateIds: string[],
): Promise<Set<string>> {
  const { moments, narrations, photos, photoImages } = await listStoryContents(
    connection,
    storyId,
  );
  const story = await findStory(connection, storyId);
  const relations = await listRelations(connection, storyId);
  const draftIds = new Set(
    (await listUnsavedEdits(connection)).flatMap(edit => edit.ownerIds),
  );
  const ids = new Set(candidateIds);
  const isRetained = ({ id }: { id: string }): boolean => !ids.has(id);
  const excludeIds = (usedIds: string[]): void =>
    usedIds.forEach(id => ids.delete(id));

  excludeIds([
    ...draftIds,
    story?.coverPhotoId ?? '',
    ...relations.flatMap(link => [link.fromPersonId, link.toPersonId]),
    ...photoImages.filter(isRetained).map(({ photoId }) => photoId),
    // A moment's draft can hold a caption.
    ...photos.filter(({ ownerId }) => draftIds.has(ownerId)).map(getId),
  ]);
  excludeIds(
    [...narrations, ...photos].filter(isRetained).map(({ ownerId }) => ownerId),
  );
  excludeIds(moments.filter(isRetained).flatMap(({ personIds }) => personIds));

  // A person keeps their portrait, and a photo its adjusted version and its back.
  const momentIds = new Set(moments.map(getId));
  excludeIds(
    photos
      .filter(({ ownerId }) => !momentIds.has(ownerId) && !ids.has(ownerId))
      .map(getId),
  );
  excludeIds(photoImages.filter(({ photoId }) => !ids.has(photoId)).map(getId));
  return ids;
}

function getId({ id }: { id: string }): string {
  return id;
}
