import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { getLimit } from '@/domain/limits';
import { momentSchema } from '@/domain/moment';
import { formatCount, formatNumber } from '@/domain/text';
import { useIsPremium } from '@/hooks/premium/use-is-premium';
import { useSaveShare } from '@/hooks/shared-photos/use-received-photos';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import type { ReceivedPhotos } from '@/lib/shared-photos/receive-photos';
import { CategoryPickerRow } from '../categories/CategoryPickerRow';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { SharedPhotoGrid } from './SharedPhotoGrid';

const shareFormSchema = momentSchema.pick({ title: true, categoryId: true });

export function SharedPhotosForm({
  received,
}: {
  received: ReceivedPhotos;
}): ReactNode {
  const navigation = useNavigation();
  const story = useActiveStory();
  const photosPerMoment = getLimit('photos', useIsPremium());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(shareFormSchema),
    defaultValues: { title: received.defaultTitle, categoryId: null },
  });
  const category = useController({ control, name: 'categoryId' });
  const allowLeave = useConfirmLeave(formState.isDirty);
  const saving = useSaveShare(received);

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
        <SharedPhotoGrid
          paths={received.photos.map(photo => photo.thumbnailPath)}
        />
        {received.skippedFileCount > 0 && (
          <Callout
            icon={ImageOff}
            message={`${formatCount(received.skippedFileCount, 'file')} couldn’t be opened as a picture, and will be left out.`}
          />
        )}
        {received.photos.some(({ date }) => date === null) && (
          <Callout
            icon={CalendarClock}
            message="A photo without a date goes under today’s. You can change that afterwards, by editing its moment."
          />
        )}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          selectTextOnFocus
          returnKeyType="done"
        />
        <ListGroup
          footer={describeMoments(received.photos.length, photosPerMoment)}
        >
          <CategoryPickerRow
            categoryId={category.field.value}
            onChange={category.field.onChange}
          />
          <ListRow icon={BookOpen} title="Story" value={story.name} />
        </ListGroup>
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

function describeMoments(
  photoCount: number,
  photosPerMoment: number,
): string | undefined {
  const momentCount = Math.ceil(photoCount / photosPerMoment);
  if (momentCount === 1) return undefined;
  const capacity =
    photosPerMoment === 1 ? 'one photo' : `${photosPerMoment} photos`;
  return `A moment holds ${capacity}, so these become ${formatNumber(momentCount)} moments.`;
}
