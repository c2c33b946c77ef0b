import type { StoredImage } from '@/domain/photo-image';
import type { PictureOrigin } from '@/domain/prints/scan-session';
import { cutBack, turnBack } from '@/lib/prints/cut-print';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { usePictureSources } from './use-picture-sources';

export interface BackCapture {
  importBack: (origin: PictureOrigin) => void;
  isImporting: boolean;
  /** A camera held flat over a table guesses its orientation. */
  rotateBack: (back: StoredImage) => void;
  isRotating: boolean;
}

interface BackHandlers {
  onImported: (back: StoredImage) => void | Promise<void>;
  onRotated: (back: StoredImage, replaced: StoredImage) => void | Promise<void>;
}

/** Writes the files of a print's back. The handlers store it with its photo. */
export function useBackCapture({
  onImported,
  onRotated,
}: BackHandlers): BackCapture {
  const services = useServices();
  const getSources = usePictureSources(1);
  const importing = useMutation({
    mutationFn: async (origin: PictureOrigin) => {
      const [source] = await getSources(origin);
      if (source) await onImported(await cutBack(services, source));
    },
  });
  const rotating = useMutation({
    mutationFn: async (back: StoredImage) =>
      onRotated(await turnBack(services, back), back),
  });
  return {
    importBack: importing.mutate,
    isImporting: importing.isPending,
    rotateBack: rotating.mutate,
    isRotating: rotating.isPending,
  };
}
