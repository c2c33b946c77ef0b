import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { PhotoAdjustment, StoredImage } from '@/domain/photo-image';
import { writeRevivedPreview } from '@/lib/photos/render-adjusted-image';
import { useServices } from '../use-services';
import { useTemporaryPath } from '../use-temporary-path';

/**
 * Returns the URI of the whole original in revived colors, or undefined until it is written.
 * While `isEnabled` is false, as during a drag, it keeps the last one.
 */
export function useRevivedPreview(
  original: StoredImage,
  adjustment: PhotoAdjustment,
  isEnabled: boolean,
): string | undefined {
  const services = useServices();
  const { crop, straightenDegrees, quarterTurns } = adjustment;
  const { data: path } = useQuery({
    queryKey: [
      'revivedPreview',
      original.id,
      { crop, straightenDegrees, quarterTurns },
    ],
    queryFn: () => writeRevivedPreview(services, original, adjustment),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // The file is deleted when it is replaced, so its path must not stay cached.
    gcTime: 0,
  });
  useTemporaryPath(path);
  return path === undefined ? undefined : services.fileSystem.toUri(path);
}
