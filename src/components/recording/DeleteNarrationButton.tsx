import type { ReactNode } from 'react';
import { deleteRecords } from '@/db/records';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import { confirmAction } from '@/stores/confirmation-store';
import { Button } from '../ui/Button';

/** For a narration without a moment, which has no page to delete it from. */
export function DeleteNarrationButton({
  narrationId,
}: {
  narrationId: string;
}): ReactNode {
  const { database } = useServices();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Delete this story?',
        message: 'It isn’t part of any moment yet.',
        confirmLabel: 'Delete story',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await database.write(transaction =>
        deleteRecords(transaction, 'narration', [narrationId]),
      );
    },
  });
  return (
    <Button
      label="Delete"
      variant="mutedText"
      size="compact"
      onPress={mutate}
    />
  );
}
