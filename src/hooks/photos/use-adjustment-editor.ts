import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  isSameAdjustment,
  NO_ADJUSTMENT,
} from '@/domain/adjustment/edit-adjustment';
import type { ImportedPhoto } from '@/domain/photo';
import type { PhotoAdjustment } from '@/domain/photo-image';
import { renderAdjustedImage } from '@/lib/photos/render-adjusted-image';
import { usePhotoToolStore } from '@/stores/photo-tool-store';
import { useConfirmLeave } from '../use-confirm-leave';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface AdjustmentEditor {
  adjustment: PhotoAdjustment;
  setAdjustment: (adjustment: PhotoAdjustment) => void;
  /** Renders `adjustment` from the original, passes it to the previous screen and closes. */
  saveAdjustment: (adjustment: PhotoAdjustment) => void;
  isSaving: boolean;
}

export function useAdjustmentEditor(photo: ImportedPhoto): AdjustmentEditor {
  const services = useServices();
  const navigation = useNavigation();
  const { onAdjusted } = usePhotoToolStore();
  const storedAdjustment = photo.adjusted?.adjustment ?? NO_ADJUSTMENT;
  const [adjustment, setAdjustment] = useState(storedAdjustment);
  const allowLeave = useConfirmLeave(
    !isSameAdjustment(adjustment, storedAdjustment),
  );

  const { mutate, isPending } = useMutation({
    mutationFn: async (newAdjustment: PhotoAdjustment) => {
      if (!isSameAdjustment(newAdjustment, storedAdjustment)) {
        const image = await renderAdjustedImage(services, photo, newAdjustment);
        // The user can discard the changes while they are rendered.
        if (navigation.isFocused()) await onAdjusted?.(image);
      }
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return {
    adjustment,
    setAdjustment,
    saveAdjustment: mutate,
    isSaving: isPending,
  };
}
