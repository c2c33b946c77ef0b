import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import {
  isSameAdjustment,
  NO_ADJUSTMENT,
} from '@/domain/adjustment/edit-adjustment';
import type { PhotoAdjustment } from '@/domain/photo-image';
import { Button } from '../ui/Button';

interface RevertButtonProps {
  adjustment: PhotoAdjustment;
  onRevert: (adjustment: PhotoAdjustment) => void;
}

export function RevertButton({
  adjustment,
  onRevert,
}: RevertButtonProps): ReactNode {
  return (
    <Button
      icon={Undo}
      label="Back to the original"
      variant="secondary"
      size="compact"
      className="min-h-[54px]"
      isDisabled={isSameAdjustment(adjustment, NO_ADJUSTMENT)}
      onPress={() => onRevert(NO_ADJUSTMENT)}
    />
  );
}
