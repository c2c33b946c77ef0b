import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Moment } from '@/domain/moment';
import { RETENTION_DAYS } from '@/domain/record';
import { deleteMoment, restoreMoment } from '@/lib/moments/edit-moment';
import { confirmAction } from '@/stores/confirmation-store';
import { showError, showNotice } from '@/stores/notices';
import { useServices } from '../use-services';

/** Asks, deletes the moment, leaves its screen and offers Undo. */
export function useDeleteMoment(moment: Moment): () => void {
  const services = useServices();
  const navigation = useNavigation();

  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Delete this moment?',
        message: `“${moment.title}” will stay in Recently deleted for ${RETENTION_DAYS} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteMoment(services, moment.id);
      navigation.goBack();
      showNotice('Moment deleted', {
        label: 'Undo',
        onPress: () => void restoreMoment(services, moment.id).catch(showError),
      });
    },
  }).mutate;
}
