import BookCopy from 'lucide-react-native/icons/book-copy';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_INTERIOR_PAGE_COUNT } from '@/domain/print-shop';
import { formatCount } from '@/domain/text';
import type { BookRequest } from '@/lib/storybook/read-book-content';
import { hasFindings } from '@/lib/storybook/storybook-job';
import type { StorybookReview } from '@/lib/storybook/review-storybook';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SoftPhotoList, UnprintableList } from './ReviewLists';

interface BookReviewProps {
  request: BookRequest;
  review: StorybookReview;
  onAccept: () => void;
}

export function BookReview({
  request,
  review,
  onAccept,
}: BookReviewProps): ReactNode {
  return (
    <>
      <ScreenBody>
        {hasFindings(review, request) ? (
          <Findings request={request} review={review} />
        ) : (
          <EmptyState
            icon={CircleCheck}
            title="Everything will print"
            message="There is nothing left to look at."
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label="Make the book" icon={BookOpen} onPress={onAccept} />
      </ScreenFooter>
    </>
  );
}

function Findings({
  request,
  review: { omissions, softPhotos, pageCounts },
}: Pick<BookReviewProps, 'request' | 'review'>): ReactNode {
  const missingPhotoCount = omissions?.missingPhotoCount ?? 0;
  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          Before you print
        </Text>
        <Text className="text-muted-foreground">
          You can still make the book as it is.
        </Text>
      </View>
      {request.options.quality === 'printShop' && (
        <BindingCallout pageCounts={pageCounts} />
      )}
      {missingPhotoCount > 0 && (
        <Callout
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, 'photo isn’t', 'photos aren’t')} on this phone`}
          message="The book leaves out what is missing. If your cloud is still fetching photos, try again when it has finished."
        />
      )}
      <UnprintableList sources={omissions?.unprintableSources ?? []} />
      <SoftPhotoList softPhotos={softPhotos} />
    </>
  );
}

function BindingCallout({ pageCounts }: { pageCounts: number[] }): ReactNode {
  const minPageCount = Math.min(...pageCounts);
  return (
    <>
      {pageCounts.length > 1 && (
        <Callout
          icon={BookCopy}
          title={`Your story fills ${pageCounts.length} volumes`}
          message="It’s too long for one binding. Order each volume as a book of its own, with its own inside pages and cover."
        />
      )}
      {minPageCount < MIN_INTERIOR_PAGE_COUNT && (
        <Callout
          icon={BookOpen}
          isWarning
          title="Too few pages to bind"
          message={`Your book has ${minPageCount} pages, and one with a spine needs at least ${MIN_INTERIOR_PAGE_COUNT}. Add more moments or photos, or ask your shop for a stapled booklet.`}
        />
      )}
    </>
  );
}
