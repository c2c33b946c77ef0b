import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeEmptySelection } from '@/domain/moment-selection/descriptions';
import { isWholeStory } from '@/domain/moment-selection/selection';
import { formatCount, joinDetails } from '@/domain/text';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import {
  usePhotoChoices,
  useStorybookSummary,
} from '@/hooks/storybook/use-book-content';
import type { StorybookOptionsState } from '@/hooks/storybook/use-storybook-options';
import type { StorybookSummary } from '@/lib/storybook/storybook-summary';
import { CoverPicker } from '../covers/CoverPicker';
import { MomentSelectionRow } from '../moment-selection/MomentSelectionRow';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FooterSummary } from '../ui/FooterSummary';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { BookCoverPreview } from './BookCoverPreview';
import { ChapterPhotosRow } from './ChapterPhotosRow';
import { CoverPhotoRow } from './CoverPhotoRow';
import { CoverWordsRow } from './CoverWordsRow';
import { OutputChoices } from './OutputChoices';
import { PrintOrderRow } from './PrintOrderRow';

export function StorybookOptionsForm({
  request,
  changeOptions,
  setSelection,
  onSubmit,
}: StorybookOptionsState & { onSubmit: () => void }): ReactNode {
  const { story, selection, options } = request;
  const { isOwnLife } = useActiveStory();
  const summary = useStorybookSummary(selection);
  const photoChoices = usePhotoChoices(request);
  if (!summary) return <StorybookSkeleton />;

  // A family tree alone makes a book, but not when moments were asked for.
  const isEmpty =
    summary.momentCount === 0 &&
    (summary.personCount === 0 || !isWholeStory(selection));
  if (isEmpty && isWholeStory(selection) && summary.privateMomentCount === 0)
    return <NothingToPrint />;

  const setOpenerPhoto = (chapterId: string, photoId: string): void =>
    changeOptions({
      openerPhotoIds: { ...options.openerPhotoIds, [chapterId]: photoId },
    });
  return (
    <>
      <ScreenBody>
        <PrintOrderRow />
        <View className="gap-3">
          <BookCoverPreview
            coverStyle={options.coverStyle}
            title={story.name}
            subtitle={summary.subtitle}
            photo={photoChoices?.cover.photo ?? null}
          />
          <CoverPicker
            value={options.coverStyle}
            onChange={coverStyle => changeOptions({ coverStyle })}
          />
        </View>
        <OutputChoices preferences={options} onChange={changeOptions} />
        <ListGroup>
          <MomentSelectionRow
            title="Moments"
            selection={selection}
            onChange={setSelection}
          />
          <CoverWordsRow subtitle={summary.subtitle} />
          {photoChoices && (
            <>
              <CoverPhotoRow choice={photoChoices.cover} />
              <ChapterPhotosRow
                openers={photoChoices.openers}
                onSelect={setOpenerPhoto}
              />
            </>
          )}
        </ListGroup>
      </ScreenBody>
      <ScreenFooter>
        <FooterSummary>
          {isEmpty
            ? describeEmptySelection(summary)
            : describeContents(summary)}
        </FooterSummary>
        <Button
          label={
            options.quality === 'printShop'
              ? 'Make the inside pages'
              : `Make ${isOwnLife ? 'my' : 'the'} storybook`
          }
          icon={BookOpen}
          isDisabled={isEmpty}
          onPress={onSubmit}
        />
      </ScreenFooter>
    </>
  );
}

function describeContents({
  momentCount,
  personCount,
}: StorybookSummary): string {
  return joinDetails([
    formatCount(momentCount, 'moment'),
    personCount > 1
      ? `a family tree of ${formatCount(personCount, 'person', 'people')}`
      : null,
  ]);
}

export function StorybookSkeleton(): ReactNode {
  return (
    <ScreenBody>
      <Skeleton className="h-[208px] w-[156px] self-center" />
      <Skeleton className="h-20 w-60 self-center" />
      <Skeleton className="h-52" />
    </ScreenBody>
  );
}

function NothingToPrint(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        icon={BookOpen}
        title="Nothing to print yet"
        message="Add a moment or two, and Heartwood will turn them into a book to print or send."
      >
        <Button
          label="Go to the Timeline"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true })
          }
        />
      </EmptyState>
    </ScreenBody>
  );
}
