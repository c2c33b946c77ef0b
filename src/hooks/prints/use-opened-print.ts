import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { StoredImage } from '@/domain/photo-image';
import { findDuplicatePrint } from '@/lib/prints/find-duplicate-print';
import { openPrint, type OpenedPrint } from '@/lib/prints/open-print';
import { useActiveStory } from '../stories/use-active-story';
import { useServices } from '../use-services';

/** Read once for each visit: later writes must not replace what is being typed. */
export function useOpenedPrint(printIndex: number): {
  data: OpenedPrint | null | undefined;
  error: unknown;
  refetch: () => unknown;
} {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const visitId = useId();
  const { data, error, refetch } = useQuery({
    queryKey: ['openedPrint', storyId, printIndex, visitId],
    queryFn: () => openPrint(services, { storyId, printIndex }),
    throwOnError: false,
  });
  return { data, error, refetch };
}

/** Returns the title of a moment that has this print already. */
export function useDuplicateTitle(
  photo: StoredImage,
  pictureSha256: string,
): string | null {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const { data = null } = useQuery({
    queryKey: ['duplicatePrint', storyId, photo.id],
    queryFn: ({ signal }) =>
      findDuplicatePrint(services, { storyId, photo, pictureSha256 }, signal),
  });
  return data;
}
