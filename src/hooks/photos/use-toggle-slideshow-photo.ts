import type { Photo } from '@/domain/photo';
import { setPhotoExcluded } from '@/lib/moments/edit-moment';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useToggleSlideshowPhoto({
  id,
  excludeFromPresent,
}: Photo): () => void {
  const services = useServices();
  return useMutation({
    mutationFn: () => setPhotoExcluded(services, id, !excludeFromPresent),
  }).mutate;
}
