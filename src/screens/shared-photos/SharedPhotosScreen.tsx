import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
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
  type ReceivedPhotos,
} from '@/lib/shared-photos/receive-photos';
import type { StackScreenProps } from '@/navigation/routes';

/** Android's counterpart of the iOS Share Extension. */
export function SharedPhotosScreen({
  route,
}: StackScreenProps<'SharedPhotos'>): ReactNode {
  return (
    <Screen>
      <StackHeader title="Add photos" dismissKind="cancel" />
      <Content photoIds={route.params.photoIds} />
    </Screen>
  );
}

function Content({ photoIds }: { photoIds: string[] }): ReactNode {
  const { data, error, mutate, progress } = useReceivedPhotos(photoIds);
  const receiveAgain = (): void => mutate(photoIds);

  if (data?.moments.length === 0) return <NothingNew received={data} />;
  if (data) return <SharedPhotosForm received={data} />;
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

function NothingNew({ received }: { received: ReceivedPhotos }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        icon={CircleCheck}
        title="Nothing new here"
        message={describeShareNotes(received)}
      >
        <Button label="Done" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScreenBody>
  );
}
