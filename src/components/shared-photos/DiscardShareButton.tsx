import type { ReactNode } from 'react';
import { useDiscardShare } from '@/hooks/shared-photos/use-received-photos';
import type { QueuedShare } from '@/lib/shared-photos/share-queue';
import { Button } from '../ui/Button';

interface DiscardShareButtonProps {
  share: QueuedShare;
  onDiscarded: () => void;
}

export function DiscardShareButton({
  share,
  onDiscarded,
}: DiscardShareButtonProps): ReactNode {
  const { mutate } = useDiscardShare(share);
  return (
    <Button
      label="Don’t add these photos"
      variant="mutedText"
      size="compact"
      onPress={() => mutate(undefined, { onSuccess: onDiscarded })}
    />
  );
}
