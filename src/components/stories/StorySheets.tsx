import type { ReactNode } from 'react';
import type { Story } from '@/domain/story';
import { useCreateStory } from '@/hooks/stories/use-stories';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import { renameStory } from '@/lib/stories/manage-stories';
import { Sheet } from '../ui/Sheet';
import { StoryNameForm } from './StoryNameForm';

interface StorySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NewStorySheet(sheetProps: StorySheetProps): ReactNode {
  const creation = useCreateStory();
  return (
    <Sheet title="New story" {...sheetProps}>
      <StoryNameForm
        submitLabel="Start new story"
        isBusy={creation.isPending || creation.isSuccess}
        onSubmit={creation.mutate}
      />
    </Sheet>
  );
}

export function RenameStorySheet({
  story,
  ...sheetProps
}: StorySheetProps & { story: Story }): ReactNode {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (name: string) => renameStory(services, story.id, name),
    onSuccess: sheetProps.onClose,
  });
  return (
    <Sheet title="Rename story" {...sheetProps}>
      <StoryNameForm
        key={story.id}
        initialName={story.name}
        submitLabel="Save"
        isBusy={isPending}
        onSubmit={mutate}
      />
    </Sheet>
  );
}
