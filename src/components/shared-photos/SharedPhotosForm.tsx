import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { momentSchema } from '@/domain/schemas/moment';
import { getShareTitle } from '@/domain/share-queue';
import { useSaveShare } from '@/hooks/shared-photos/use-received-photos';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import { describeShareNotes } from '@/lib/shared-photos/describe-share-notes';
import type { ReceivedPhotos } from '@/lib/shared-photos/receive-photos';
import type { QueuedShare } from '@/lib/shared-photos/share-queue';
import { CategoryPickerRow } from '../categories/CategoryPickerRow';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { DiscardShareButton } from './DiscardShareButton';
import { PlannedMoments } from './PlannedMoments';

const shareFormSchema = z.object({
  title: momentSchema.shape.title.or(z.literal('')),
  categoryId: momentSchema.shape.categoryId,
});

export function SharedPhotosForm({
  received,
  queuedShare,
}: {
  received: ReceivedPhotos;
  queuedShare: QueuedShare | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const story = useActiveStory();
  const { moments } = received;
  const notes = describeShareNotes(received);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(shareFormSchema),
    defaultValues: {
      title: queuedShare?.title ?? getInitialTitle(received),
      categoryId: queuedShare?.categoryId ?? null,
    },
  });
  const category = useController({ control, name: 'categoryId' });
  const title = useWatch({ control, name: 'title' });
  const allowLeave = useConfirmLeave(formState.isDirty);
  const saving = useSaveShare(received, queuedShare);

  function closeScreen(): void {
    allowLeave();
    navigation.goBack();
  }
  function saveShare(): void {
    void handleSubmit(details =>
      saving.mutate(details, { onSuccess: closeScreen }),
    )();
  }

  return (
    <>
      <ScreenBody>
        <PlannedMoments moments={moments} title={title} />
        {notes !== '' && <Callout icon={Info} message={notes} />}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder={
            moments.length > 1 ? 'Each photo’s date' : 'The photo’s date'
          }
          selectTextOnFocus
          returnKeyType="done"
        />
        <ListGroup>
          <CategoryPickerRow
            categoryId={category.field.value}
            onChange={category.field.onChange}
          />
          <ListRow icon={BookOpen} title="Story" value={story.name} />
        </ListGroup>
        {queuedShare && (
          <DiscardShareButton share={queuedShare} onDiscarded={closeScreen} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Save"
          isBusy={saving.isPending || saving.isSuccess}
          onPress={saveShare}
        />
      </ScreenFooter>
    </>
  );
}

/** The date that the moments have in common, or an empty string when they differ. */
function getInitialTitle({ moments }: ReceivedPhotos): string {
  const [title = '', ...otherTitles] = uniq(
    moments.map(({ dates }) => getShareTitle('', dates)),
  );
  return otherTitles.length === 0 ? title : '';
}
