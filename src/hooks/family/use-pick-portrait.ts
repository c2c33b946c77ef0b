import type { ImportedPhoto } from '@/domain/photo';
import { useImportPhoto, type PhotoSource } from '../photos/use-import-photo';
import { useMutation } from '../use-mutation';

export const PICK_MUTATION_KEY = ['pickPortrait'];

/** A portrait's location is not used, so picking one asks for no photo access. */
export function usePickPortrait(onPicked: (photo: ImportedPhoto) => void): {
  pickPortrait: (source: PhotoSource) => void;
  isPicking: boolean;
} {
  const importPhoto = useImportPhoto();
  const { mutate, isPending } = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: async (source: PhotoSource) => {
      const photo = await importPhoto(source);
      if (photo) onPicked(photo);
    },
  });
  return { pickPortrait: mutate, isPicking: isPending };
}
