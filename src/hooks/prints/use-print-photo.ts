import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { MomentForm } from '@/domain/moment-form';
import type { MomentInput } from '@/domain/moment-input';
import type { ImportedPhoto, PhotoEdit } from '@/domain/photo';
import {
  getPrint,
  updatePrint,
  type ScanSession,
} from '@/domain/prints/scan-session';
import type { OpenedPrint } from '@/lib/prints/open-print';
import { applyPendingTurns } from '@/lib/prints/turn-print';
import { showError } from '@/stores/notices';
import { useAdjustPhoto } from '../photos/use-adjust-photo';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useUpdateScanSession } from './use-scan-session';

export interface PrintPhoto {
  photo: ImportedPhoto;
  /** Turns that are shown at once, and written to a file only by `applyTurns`. */
  quarterTurns: number;
  turn: () => void;
  /** Resolves to the turned photo. */
  applyTurns: () => Promise<ImportedPhoto>;
  editPhoto: (edit: PhotoEdit) => void;
  openAdjust: () => void;
  isOpeningAdjust: boolean;
}

export function usePrintPhoto(
  form: UseFormReturn<MomentForm, unknown, MomentInput>,
  { state: { savedForm }, photoIndex }: OpenedPrint,
  session: ScanSession,
): PrintPhoto {
  const { control, getValues, setValue } = form;
  const { printIndex } = session;
  const services = useServices();
  const updateSession = useUpdateScanSession();
  const adjustPhoto = useAdjustPhoto();
  const name = `photos.${photoIndex}` as const;
  const photo = useWatch({ control, name });
  const [quarterTurns, setQuarterTurns] = useState(
    getPrint(session, printIndex).quarterTurns,
  );

  // Not a mutation, whose guard would ignore the second of two quick turns.
  function turn(): void {
    setQuarterTurns(count => (count + 1) % 4);
    updateSession(current =>
      updatePrint(current, printIndex, {
        quarterTurns: (getPrint(current, printIndex).quarterTurns + 1) % 4,
      }),
    ).catch(showError);
  }

  async function applyTurns(): Promise<ImportedPhoto> {
    const key = { storyId: savedForm.storyId, printIndex };
    const edit = { savedForm, form: getValues() };
    setValue('photos', await applyPendingTurns(services, key, edit));
    setQuarterTurns(0);
    return getValues(name);
  }

  function editPhoto(edit: PhotoEdit): void {
    setValue(name, { ...getValues(name), ...edit });
  }

  const adjusting = useMutation({
    mutationFn: async () =>
      adjustPhoto(await applyTurns(), adjusted => editPhoto({ adjusted })),
  });

  return {
    photo,
    quarterTurns,
    turn,
    applyTurns,
    editPhoto,
    openAdjust: () => adjusting.mutate(),
    isOpeningAdjust: adjusting.isPending,
  };
}
