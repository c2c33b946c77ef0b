import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { formatDate, getLocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import { useLastImport, useUndoImport } from '@/hooks/gedcom/use-gedcom';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { confirmAction } from '@/stores/confirmation-store';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Offers Undo after its notice has gone. */
export function LastImportCallout(): ReactNode {
  const { id: storyId } = useActiveStory();
  const lastImport = useLastImport();
  const { mutate: undoImport, isPending } = useUndoImport(storyId);
  if (!lastImport) return null;
  const { importedAt, personCount } = lastImport;
  const change =
    personCount > 0
      ? `added ${formatCount(personCount, 'person', 'people')}`
      : 'updated the tree';

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo the last import?',
      message:
        'The people, links and moments that it added are taken out. Any that you have worked on since go to Recently deleted.',
      confirmLabel: 'Undo the import',
      isDestructive: true,
    });
    if (isConfirmed) undoImport();
  }
  return (
    <Callout
      icon={History}
      message={`Your import of ${formatDate(getLocalDate(importedAt), 'day')} ${change}.`}
    >
      <Button
        label="Undo it"
        variant="text"
        size="compact"
        isBusy={isPending}
        onPress={() => void confirmUndo()}
      />
    </Callout>
  );
}
