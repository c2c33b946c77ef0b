import type { ReactNode } from 'react';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import { deleteNarration } from '@/lib/narrations/edit-narration';
import { confirmAction } from '@/stores/confirmation-store';
import { Button } from '../ui/Button';

/** For a narration without a moment, which has no page to delete it from. */
export function DeleteNarrationButton({
  narrationId,
}: {
  narrationId: string;
}): ReactNode {
  const services = useServices();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Delete this recording?',
        message:
          'It isn’t part of any moment yet. You can bring it back from Recently deleted.',
        confirmLabel: 'Delete recording',
        isDestructive: true,
      });
      if (isConfirmed) await deleteNarration(services, narrationId);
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
