import type { ReactNode } from 'react';
import type { Story } from '@/domain/story';
import { useCreateStory, useRenameStory } from '@/hooks/stories/use-stories';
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
  const { mutate, isPending } = useRenameStory(story.id, sheetProps.onClose);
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
