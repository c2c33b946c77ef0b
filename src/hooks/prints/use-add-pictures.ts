import { useEffect, useEffectEvent, useState } from 'react';
import { describeOmissions } from '@/domain/photo-import/describe-omissions';
import { CancelledError } from '@/lib/cancellation';
import { addPictures } from '@/lib/prints/add-pictures';
import type { PickedPhoto } from '@/services/photos';
import { showError, showNotice } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useServices } from '../use-services';
import { useTask } from '../use-task';
import { usePictureSources, type PictureRequest } from './use-picture-sources';

const MAX_PICKED_COUNT = 100;

export interface PictureAdder {
  addPictures: (request: PictureRequest) => void;
  /** From the tap on, while the camera or the picker is open too. */
  isPending: boolean;
  /** How many pictures are being searched. */
  pictureCount: number;
  progress: number;
  cancel: () => void;
}

/** `initialPhotos` are added on mount. */
export function useAddPictures(initialPhotos?: PickedPhoto[]): PictureAdder {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const getSources = usePictureSources(MAX_PICKED_COUNT);
  const [pictureCount, setPictureCount] = useState(0);

  const task = useTask(async (request: PictureRequest, options) => {
    const sources = await getSources(request);
    setPictureCount(sources.length);
    const omitted = await addPictures(services, { storyId, sources }, options);
    const message = describeOmissions({ ...omitted, undatedCount: 0 });
    if (message) showNotice(message);
  });

  function startTask(request: PictureRequest): void {
    task.mutate(request, {
      onError: error => {
        if (!(error instanceof CancelledError)) showError(error);
      },
      onSettled: () => setPictureCount(0),
    });
  }

  const addInitialPhotos = useEffectEvent(() => {
    if (initialPhotos) startTask(initialPhotos);
  });
  useEffect(() => addInitialPhotos(), []);

  const { isPending, progress, cancel } = task;
  return { addPictures: startTask, isPending, pictureCount, progress, cancel };
}
