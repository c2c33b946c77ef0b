import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { Narration } from '@/domain/narration';
import { narrationFormSchema } from '@/domain/narration-form';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import { renameNarrator } from '@/lib/narrations/edit-narration';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { NarratorField } from './NarratorField';

interface NarratorSheetProps {
  narration: Narration;
  isOpen: boolean;
  onClose: () => void;
}

export function NarratorSheet({
  narration,
  ...sheetProps
}: NarratorSheetProps): ReactNode {
  return (
    <Sheet title="Who told it?" {...sheetProps}>
      <NarratorForm narration={narration} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function NarratorForm({
  narration,
  onClose,
}: Omit<NarratorSheetProps, 'isOpen'>): ReactNode {
  const services = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(narrationFormSchema),
    defaultValues: { narratorName: narration.narratorName ?? '', text: '' },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      handleSubmit(async ({ narratorName }) => {
        await renameNarrator(services, narration.id, narratorName);
        onClose();
      })(),
  });
  return (
    <View className="gap-3">
      <NarratorField control={control} momentId={narration.ownerId} />
      <Button label="Save" isBusy={isPending} onPress={mutate} />
    </View>
  );
}
