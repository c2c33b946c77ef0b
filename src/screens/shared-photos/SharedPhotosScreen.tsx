import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { DiscardShareButton } from '@/components/shared-photos/DiscardShareButton';
import { SharedPhotosForm } from '@/components/shared-photos/SharedPhotosForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useReceivedPhotos } from '@/hooks/shared-photos/use-received-photos';
import { describeShareNotes } from '@/lib/shared-photos/describe-share-notes';
import {
  PhotoDownloadingError,
  type ShareSource,
} from '@/lib/shared-photos/receive-photos';
import type { StackScreenProps } from '@/navigation/routes';

/** Shows the moments of a share before they are saved: each share on Android, and a queued one on iOS. */
export function SharedPhotosScreen({
  route,
}: StackScreenProps<'SharedPhotos'>): ReactNode {
  return (
    <Screen>
      <StackHeader
        title="Add photos"
        dismissKind={route.params.queuedShare ? 'close' : 'cancel'}
      />
      <Content source={route.params} />
    </Screen>
  );
}

function Content({ source }: { source: ShareSource }): ReactNode {
  const navigation = useNavigation();
  const { queuedShare } = source;
  const { data, error, mutate, progress } = useReceivedPhotos(source);
  const receiveAgain = (): void => mutate(source);
  const goBack = (): void => navigation.goBack();
  const discardButton = queuedShare && (
    <DiscardShareButton share={queuedShare} onDiscarded={goBack} />
  );

  if (data?.moments.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon={CircleCheck}
          title="Nothing new here"
          message={describeShareNotes(data)}
        >
          {discardButton ?? <Button label="Done" onPress={goBack} />}
        </EmptyState>
      </ScreenBody>
    );
  }
  if (data)
    return <SharedPhotosForm received={data} queuedShare={queuedShare} />;
  if (error instanceof PhotoDownloadingError) {
    return (
      <ScreenBody>
        <EmptyState
          icon={CloudDownload}
          title={error.userMessage}
          message="It’s in your photo library’s cloud, and hasn’t reached this phone yet."
        >
          <Button label="Try again" onPress={receiveAgain} />
        </EmptyState>
      </ScreenBody>
    );
  }
  if (error) {
    return (
      <ScreenBody>
        <ErrorState
          title="A photo couldn’t be opened"
          error={error}
          onRetry={receiveAgain}
        />
        {discardButton}
      </ScreenBody>
    );
  }
  return (
    <ScreenBody>
      <Skeleton className="aspect-[3/2] max-h-[340px] w-full" />
      <ProgressBar label="Opening your photos" progress={progress} />
    </ScreenBody>
  );
}
