import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import { settings } from '@/db/schema/device';
import {
  confirmPicture,
  type PrintOutline,
  type ScanSession,
} from '@/domain/prints/scan-session';
import { endScanSession } from '@/lib/prints/end-scan-session';
import { confirmAction } from '@/stores/confirmation-store';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Returns undefined until the session is read. */
export function useScanSession(): ScanSession | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['scanSession', storyId],
    tables: [settings],
    read: connection => readScanSession(connection, storyId),
  }).data;
}

export function useUpdateScanSession(): (
  update: (session: ScanSession) => ScanSession,
) => Promise<void> {
  const { database } = useServices();
  const { id: storyId } = useActiveStory();
  return update =>
    database.write(transaction =>
      updateScanSession(transaction, storyId, update),
    );
}

interface Confirmation {
  outlines: PrintOutline[];
  onConfirmed?: () => void;
}

/** Returns a function that makes prints of a picture's `outlines`, and then calls `onConfirmed`. */
export function useConfirmPicture(
  pictureId: string,
): (input: Confirmation) => void {
  const updateSession = useUpdateScanSession();
  return useMutation({
    mutationFn: async (input: Confirmation) => {
      await updateSession(session =>
        confirmPicture(session, pictureId, input.outlines),
      );
      input.onConfirmed?.();
    },
  }).mutate;
}

/** Returns a function that asks first. */
export function useDiscardScanSession(): () => void {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const { mutate: discardSession } = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Discard the waiting prints?',
        message:
          'You would have to scan them again. Those already in your story stay.',
        confirmLabel: 'Discard prints',
        isDestructive: true,
      });
      if (isConfirmed) await endScanSession(services, storyId);
    },
  });
  return () => discardSession();
}
