import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Narration } from '@/domain/narration';
import { useNarratorForm } from '@/hooks/narrations/use-narrator-form';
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
  const { control, saveName, isSaving } = useNarratorForm(narration, onClose);
  return (
    <View className="gap-3">
      <NarratorField control={control} momentId={narration.ownerId} />
      <Button label="Save" isBusy={isSaving} onPress={saveName} />
    </View>
  );
}
