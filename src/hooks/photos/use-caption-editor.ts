import { useState } from 'react';
import type { Photo } from '@/domain/photo';
import { saveCaption, type CaptionChange } from '@/lib/photos/save-photo-edit';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface CaptionEditor {
  isOpen: boolean;
  caption: string;
  openEditor: () => void;
  setCaption: (caption: string) => void;
  saveAndClose: () => void;
}

/** Edits the caption of a saved photo. */
export function useCaptionEditor(photo: Photo): CaptionEditor {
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

  return {
    isOpen,
    caption: change?.caption ?? photo.caption,
    openEditor: () => {
      setBase(change?.base ?? photo.caption);
      setIsOpen(true);
    },
    setCaption: caption => setChange({ base, caption }),
    saveAndClose: () => {
      setIsOpen(false);
      if (change) saveChange(change);
    },
  };
}
