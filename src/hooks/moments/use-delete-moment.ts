import type { Moment } from '@/domain/moment';
import { RETENTION_DAYS } from '@/domain/record';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { confirmAction } from '@/stores/confirmation-store';
import { showError, showNotice } from '@/stores/notices';
import { setMomentToReveal } from '@/stores/timeline-store';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Asks, deletes the moment, calls `leaveScreen` and offers Undo. */
export function useDeleteMoment(
  { id, title }: Pick<Moment, 'id' | 'title'>,
  leaveScreen: () => void,
): () => void {
  const services = useServices();

  async function undoDeletion(): Promise<void> {
    await restoreItem(services, { kind: 'moment', id });
    setMomentToReveal(id);
  }

  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Delete this moment?',
        message: `“${title}” will stay in Recently deleted for ${RETENTION_DAYS} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteMoment(services, id);
      leaveScreen();
      showNotice('Moment deleted', {
        label: 'Undo',
        onPress: () => void undoDeletion().catch(showError),
      });
    },
  }).mutate;
}
