import {
  listNarrationDrafts,
  NARRATION_DRAFT_TABLES,
} from '@/db/repositories/narration-drafts';
import { listNarrations } from '@/db/repositories/narrations';
import { narrations } from '@/db/schema/records';
import type { DeviceNarration } from '@/domain/narration';
import { RETENTION_DAYS } from '@/domain/record';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { deleteNarration } from '@/lib/narrations/edit-narration';
import { confirmAction } from '@/stores/confirmation-store';
import { showError, showNotice } from '@/stores/notices';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useNarrations(momentId: string): DeviceNarration[] | undefined {
  return useDatabaseQuery({
    key: ['narrations', momentId],
    tables: [narrations],
    read: connection => listNarrations(connection, [momentId]),
  }).data;
}

/** Returns the id of the narration whose draft was changed last. */
export function useLatestNarrationDraftId(
  momentId: string,
): string | undefined {
  return useDatabaseQuery({
    key: ['narrationDraftIds', momentId],
    tables: NARRATION_DRAFT_TABLES,
    read: async connection =>
      (await listNarrationDrafts(connection, momentId)).map(
        draft => draft.narrationId,
      ),
  }).data?.[0];
}

/** Asks, deletes the narration and offers Undo. */
export function useDeleteNarration({
  id,
  recording,
}: DeviceNarration): () => void {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: recording ? 'Delete this recording?' : 'Delete this memory?',
        message: `It will stay in Recently deleted for ${RETENTION_DAYS} days. The rest of the moment stays as it is.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteNarration(services, id);
      showNotice(recording ? 'Recording deleted' : 'Memory deleted', {
        label: 'Undo',
        onPress: () =>
          void restoreItem(services, { kind: 'narration', id }).catch(
            showError,
          ),
      });
    },
  }).mutate;
}
