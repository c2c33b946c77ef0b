import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { ProposalReview } from '@/components/photo-import/ProposalReview';
import { FoundPhotoGrid } from '@/components/recovery/FoundPhotoGrid';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { StepIntro } from '@/components/ui/StepIntro';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { formatCount } from '@/domain/text';
import { usePhotoScan } from '@/hooks/photo-import/use-photo-scan';
import {
  useFoundPhotos,
  useFoundPhotoServices,
} from '@/hooks/recovery/use-found-photos';
import { ServicesContext } from '@/hooks/use-services';

/** Photo import, whose source is the found photos instead of the library. */
export function FoundPhotosScreen(): ReactNode {
  const importServices = useFoundPhotoServices();

  return (
    <Screen>
      <StackHeader title="Photos that were kept" />
      <ServicesContext value={importServices}>
        <ImportSteps />
      </ServicesContext>
    </Screen>
  );
}

function ImportSteps(): ReactNode {
  const navigation = useNavigation();
  const scan = usePhotoScan();
  if (scan.isIdle) return <Introduction onStart={scan.mutate} />;
  if (!scan.isSuccess) {
    return (
      <TaskStatus
        task={scan}
        title="Reading your photos"
        message="You’ll check them before anything is saved."
        errorTitle="The photos couldn’t be read"
      />
    );
  }
  if (scan.data?.proposals.length) {
    // Which of the photos were in Private or deleted moments is not known.
    return <ProposalReview scan={scan.data} isPrivate />;
  }
  return (
    <ScreenBody>
      <EmptyState
        icon={Images}
        title="Nothing more to add"
        message="Every photo that could be read is already in your story."
      >
        <Button label="Done" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScreenBody>
  );
}

function Introduction({ onStart }: { onStart: () => void }): ReactNode {
  const photoIds = useFoundPhotos()?.map(({ attachmentId }) => attachmentId);
  if (!photoIds) {
    return (
      <ScreenBody>
        <Skeleton className="h-72" />
      </ScreenBody>
    );
  }
  return (
    <>
      <ScreenBody>
        <StepIntro
          icon={Images}
          title={`${formatCount(photoIds.length, 'photo is', 'photos are')} safe`}
          message="Each photo that you give a year becomes a Private moment. The others wait in Settings."
        />
        <FoundPhotoGrid photoIds={photoIds} />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Add to my story" onPress={onStart} />
      </ScreenFooter>
    </>
  );
}
