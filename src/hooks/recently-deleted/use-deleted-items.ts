import { uniq, upperFirst } from 'es-toolkit';
import { useContext } from 'react';
import {
  countDeletedItems,
  DELETED_ITEM_TABLES,
  listDeletedItems,
} from '@/db/repositories/recently-deleted';
import type { DeletedItem, DeletedItemKind } from '@/domain/deleted-item';
import { formatNumber } from '@/domain/text';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import {
  restoreItem,
  type RestoreAdjustment,
} from '@/lib/recently-deleted/restore-item';
import { confirmAction } from '@/stores/confirmation-store';
import { showNotice } from '@/stores/notices';
import { ActiveStoryContext } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

const RESTORED_LOCATIONS: Record<DeletedItemKind, string> = {
  story: 'among your stories',
  moment: 'on the timeline',
  person: 'in the family',
  photo: 'where it was',
  photoImage: 'where it was',
  narration: 'where it was',
};

const ADJUSTMENT_SENTENCES: Record<RestoreAdjustment, string> = {
  photoReplaced: 'The one that it replaces now waits here.',
  selfCleared: 'The tree stays drawn around the person chosen since.',
  placeholderReplaced: 'They take the place of “Unknown parent”.',
  relationRemoved: 'A link that no longer fits the tree was left out.',
};

const PURGE_SENTENCES: Record<DeletedItemKind, string> = {
  story: 'The story will be erased, with its moments, photos and family tree.',
  moment: 'The moment will be erased, with its photos and recordings.',
  person: 'They will be erased from the family tree, with their photo.',
  photo:
    'It will be erased from this phone, and from your cloud if you have one.',
  photoImage: 'The picture of the back will be erased. The front stays.',
  narration: 'Its words will be erased, and its recording if it has one.',
};

/** The title of a photo or a narration quotes its moment's, so it cannot be quoted again. */
function formatItemName({ kind, title }: DeletedItem): string {
  if (kind === 'photo' || kind === 'photoImage') return 'the photo';
  return kind === 'narration' ? 'the memory' : `“${title}”`;
}

/** Null on Welcome, from where a deleted story can still be restored. */
function useOptionalStoryId(): string | null {
  return useContext(ActiveStoryContext)?.id ?? null;
}

export function useDeletedItems(): DeletedItem[] | undefined {
  const storyId = useOptionalStoryId();
  return useDatabaseQuery({
    key: ['deletedItems', storyId],
    tables: DELETED_ITEM_TABLES,
    read: connection => listDeletedItems(connection, storyId),
  }).data;
}

export function useDeletedItemCount(): number {
  const storyId = useOptionalStoryId();
  const { data: itemCount = 0 } = useDatabaseQuery({
    key: ['deletedItemCount', storyId],
    tables: DELETED_ITEM_TABLES,
    read: connection => countDeletedItems(connection, storyId),
  });
  return itemCount;
}

export function useRestoreItem(): (item: DeletedItem) => void {
  const services = useServices();
  return useMutation({
    mutationFn: async (item: DeletedItem) => {
      const adjustments = await restoreItem(services, item);
      const sentences = [
        `${upperFirst(formatItemName(item))} is back ${RESTORED_LOCATIONS[item.kind]}.`,
        ...adjustments.map(adjustment => ADJUSTMENT_SENTENCES[adjustment]),
      ];
      showNotice(sentences.join(' '));
    },
  }).mutate;
}

/** Asks first. */
export function usePurgeItem(): (item: DeletedItem) => void {
  const services = useServices();
  return useMutation({
    mutationFn: async (item: DeletedItem) => {
      const { id, kind } = item;
      const isConfirmed = await confirmAction({
        title: `Delete ${formatItemName(item)} for good?`,
        message: `${PURGE_SENTENCES[kind]} This can’t be undone.`,
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
      if (isConfirmed) await purgeDeletedRecords(services, kind, [id]);
    },
  }).mutate;
}

/** Asks first. */
export function usePurgeAllItems(): (items: DeletedItem[]) => void {
  const services = useServices();
  return useMutation({
    mutationFn: async (items: DeletedItem[]) => {
      const isConfirmed = await confirmAction({
        title: `Delete all ${formatNumber(items.length)} for good?`,
        message:
          'Everything in this list will be erased, with its photos and recordings. This can’t be undone.',
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      for (const kind of uniq(items.map(item => item.kind))) {
        const ids = items
          .filter(item => item.kind === kind)
          .map(({ id }) => id);
        await purgeDeletedRecords(services, kind, ids);
      }
    },
  }).mutate;
}
