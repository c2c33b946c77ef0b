import Captions from 'lucide-react-native/icons/captions';
import { useState, type ReactNode } from 'react';
import type { DevicePhoto } from '@/domain/photo';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import { saveCaption, type CaptionChange } from '@/lib/photos/save-photo-edit';
import { CaptionSheet } from '../photos/CaptionSheet';
import { PhotoToolButton } from '../photos/PhotoToolButton';

export function CaptionTool({ photo }: { photo: DevicePhoto }): ReactNode {
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [base, setBase] = useState(photo.caption);
  // It outlives a failed save, so reopening the sheet shows the text again.
  const [change, setChange] = useState<CaptionChange | null>(null);
  const { mutate: saveChange } = useMutation({
    mutationFn: (newChange: CaptionChange) =>
      saveCaption(services, photo, newChange),
    onSuccess: () => setChange(null),
  });

  return (
    <>
      <PhotoToolButton
        icon={Captions}
        label="Caption"
        onPress={() => {
          setBase(change?.base ?? photo.caption);
          setIsOpen(true);
        }}
      />
      <CaptionSheet
        isOpen={isOpen}
        initialCaption={change?.caption ?? photo.caption}
        onChange={caption => setChange({ base, caption })}
        onClose={() => {
          setIsOpen(false);
          if (change) saveChange(change);
        }}
      />
    </>
  );
}
