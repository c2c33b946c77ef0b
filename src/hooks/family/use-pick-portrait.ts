import type { ImportedPhoto } from '@/domain/photo';
import { importPickedPhoto } from '@/lib/photos/import-photo';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export const PICK_MUTATION_KEY = ['pickPortrait'];

/** A portrait's location is not used, so picking one asks for no photo access. */
export function usePickPortrait(onPicked: (photo: ImportedPhoto) => void): {
  pickPortrait: () => void;
  isPicking: boolean;
} {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: async () => {
      const [picked] = await services.photoPicker.pickPhotos(1);
      if (picked) onPicked(await importPickedPhoto(services, picked));
    },
  });
  return { pickPortrait: mutate, isPicking: isPending };
}
