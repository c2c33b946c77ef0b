import { useState } from 'react';
import { scanPhotos, type ScanResult } from '@/lib/photo-import/scan-photos';
import { useActiveStory } from '../stories/use-active-story';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';

const MAX_PICKED_COUNT = 10_000;

/** Picks and scans photos. The data is null when the user cancels the picker. */
export function usePhotoScan(): Task<void, ScanResult | null> & {
  pickedCount: number;
  isAccessDenied: boolean;
} {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const [pickedCount, setPickedCount] = useState(0);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const task: Task<void, ScanResult | null> = useTask(
    async (_input, options) => {
      setPickedCount(0);
      setIsAccessDenied(
        (await services.photoPicker.requestAccess()) === 'denied',
      );
      const pickedPhotos =
        await services.photoPicker.pickPhotos(MAX_PICKED_COUNT);
      setPickedCount(pickedPhotos.length);
      return pickedPhotos.length > 0
        ? scanPhotos(services, { storyId, pickedPhotos }, options)
        : null;
    },
  );

  useTemporaryPath(task.data?.directory);

  return { ...task, pickedCount, isAccessDenied };
}
