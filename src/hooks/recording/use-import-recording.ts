import type { UseMutationResult } from '@tanstack/react-query';
import { importRecording } from '@/lib/recording/import-recording';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Opens the file picker, and adds the chosen M4A file to the moment as a narration. */
export function useImportRecording(
  momentId: string,
  onImported?: (narrationId: string) => void,
): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  return useMutation({
    mutationFn: async () => {
      const file = await services.filePicker.pickFile('audio');
      if (!file) return;
      const narrationId = await importRecording(
        services,
        { storyId, momentId },
        file,
      );
      onImported?.(narrationId);
    },
  });
}
