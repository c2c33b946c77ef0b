import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CoverSizeForm } from '@/components/storybook/CoverSizeForm';
import { PdfPreview } from '@/components/storybook/PdfPreview';
import { VolumeChips } from '@/components/storybook/VolumeChips';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TaskStatus } from '@/components/ui/TaskStatus';
import type { CoverSize } from '@/domain/cover-size';
import {
  createCoverSizeSchema,
  type CoverSizeInput,
} from '@/domain/cover-size-form';
import { createSelection } from '@/domain/moment-selection/selection';
import { getCoverInterior } from '@/domain/print-order';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useMakeCover } from '@/hooks/storybook/use-make-cover';
import { STORYBOOK_PREFERENCES } from '@/hooks/storybook/use-storybook-options';
import { useSetting } from '@/hooks/use-setting';
import type { StackScreenProps } from '@/navigation/routes';

const EMPTY_INPUT: CoverSizeInput = {
  unit: 'in',
  width: '',
  height: '',
  spineWidth: '',
};

export function PrintCoverScreen({
  route: { params },
}: StackScreenProps<'PrintCover'>): ReactNode {
  const [volumeIndex, setVolumeIndex] = useState(params.volumeIndex);
  return (
    <Screen>
      <StackHeader title="Cover for the shop" />
      <VolumeChips
        volumeCount={params.order.pageCounts.length}
        volumeIndex={volumeIndex}
        onChange={setVolumeIndex}
      />
      <VolumeCover key={volumeIndex} {...params} volumeIndex={volumeIndex} />
    </Screen>
  );
}

function VolumeCover({
  order,
  volumeIndex,
  includesPrivate,
}: StackScreenProps<'PrintCover'>['route']['params']): ReactNode {
  const story = useActiveStory();
  const preferences = useSetting(STORYBOOK_PREFERENCES);
  const interior = getCoverInterior(order, volumeIndex);
  const form = useForm<CoverSizeInput, unknown, CoverSize>({
    defaultValues: EMPTY_INPUT,
    resolver: zodResolver(createCoverSizeSchema(interior)),
    // The figures are checked together, so a half-typed one would mark the others wrong.
    reValidateMode: 'onSubmit',
  });
  const task = useMakeCover();
  // Back leads from a result to the figures.
  usePreventRemove(task.isSuccess || task.isError, task.reset);

  if (!preferences) return null;
  if (task.isPending || task.isError) {
    return (
      <TaskStatus
        task={task}
        title="Making your cover"
        message="Setting the back, the spine and the front."
        errorTitle="The cover couldn’t be made"
      />
    );
  }
  if (task.data) {
    return (
      <PdfPreview
        file={task.data}
        hint="Upload this as your own “cover”. Look through the shop’s preview before you order."
      />
    );
  }
  return (
    <CoverSizeForm
      form={form}
      interior={interior}
      onSubmit={size =>
        task.mutate({
          story,
          selection: createSelection(story.id, {
            ...order.selection,
            includesPrivate,
          }),
          coverStyle: preferences.coverStyle,
          order,
          volumeIndex,
          size,
        })
      }
    />
  );
}
