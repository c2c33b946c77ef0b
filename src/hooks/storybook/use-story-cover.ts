import { useCallback } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { MAX_COVER_TEXT_LENGTHS } from '@/domain/story';
import { updateStoryCover } from '@/lib/stories/manage-stories';
import { useActiveStory } from '../stories/use-active-story';
import { useAutosave } from '../use-autosave';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export type CoverTextField = keyof typeof MAX_COVER_TEXT_LENGTHS;

export function useSetCoverPhoto(): (photoId: string) => void {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  return useMutation({
    mutationFn: (coverPhotoId: string) =>
      updateStoryCover(services, storyId, { coverPhotoId }),
  }).mutate;
}

/** Stores `field` as it is typed. Each field has its own form, so an untouched one is never written. */
export function useCoverTextForm(
  field: CoverTextField,
  initialText: string,
): UseFormReturn<{ text: string }> {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const form = useForm({ defaultValues: { text: initialText } });
  const storeText = useCallback(
    ({ text }: { text: string }) =>
      updateStoryCover(services, storyId, { [field]: text }),
    [services, storyId, field],
  );
  useAutosave(form, storeText);
  return form;
}
