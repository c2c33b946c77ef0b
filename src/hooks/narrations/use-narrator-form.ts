import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import type { Narration } from '@/domain/narration';
import {
  narrationFormSchema,
  type NarrationForm,
} from '@/domain/narration-form';
import { renameNarrator } from '@/lib/narrations/edit-narration';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface NarratorForm {
  control: Control<NarrationForm>;
  saveName: () => void;
  isSaving: boolean;
}

export function useNarratorForm(
  narration: Narration,
  onSaved: () => void,
): NarratorForm {
  const services = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(narrationFormSchema),
    defaultValues: { narratorName: narration.narratorName ?? '', text: '' },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      handleSubmit(async ({ narratorName }) => {
        await renameNarrator(services, narration.id, narratorName);
        onSaved();
      })(),
  });
  return { control, saveName: mutate, isSaving: isPending };
}
