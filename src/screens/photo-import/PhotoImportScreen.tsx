import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { ProposalReview } from '@/components/photo-import/ProposalReview';
import { PhotoAccessCallout } from '@/components/photos/PhotoAccessCallout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressState } from '@/components/ui/ProgressState';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { getUserMessage } from '@/domain/errors';
import { describeOmissions } from '@/domain/photo-import/describe-omissions';
import { formatCount } from '@/domain/text';
import { usePhotoScan } from '@/hooks/photo-import/use-photo-scan';

type PhotoScan = ReturnType<typeof usePhotoScan>;

export function PhotoImportScreen(): ReactNode {
  const scan = usePhotoScan();
  return (
    <Screen>
      <StackHeader title="From your photos" dismissKind="close" />
      <ImportStep scan={scan} />
    </Screen>
  );
}

function ImportStep({ scan }: { scan: PhotoScan }): ReactNode {
  const navigation = useNavigation();
  if (scan.data?.proposals.length)
    return (
      <ProposalReview
        scan={scan.data}
        isAccessDenied={scan.isAccessDenied}
        onScanPrints={pickedPhotos =>
          navigation.navigate('OldPrints', { pickedPhotos })
        }
      />
    );
  if (scan.isPending && scan.pickedCount > 0) {
    return (
      <ScreenBody>
        <ProgressState
          title="Sorting your photos"
          message={`Reading when and where ${formatCount(scan.pickedCount, 'photo was', 'photos were')} taken.`}
          progress={scan.progress}
          onCancel={scan.cancel}
        />
      </ScreenBody>
    );
  }
  return (
    <>
      <ScreenBody>
        <EmptyState icon={Images} {...getIntroduction(scan)}>
          {scan.isAccessDenied && <PhotoAccessCallout />}
        </EmptyState>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Choose photos"
          isBusy={scan.isPending}
          onPress={scan.mutate}
        />
      </ScreenFooter>
    </>
  );
}

function getIntroduction({ data, error }: PhotoScan): {
  title: string;
  message: string;
} {
  if (error)
    return { title: 'That didn’t work', message: getUserMessage(error) };
  if (data)
    return {
      title: 'Nothing new here',
      message: describeOmissions({ ...data, undatedCount: 0 }),
    };
  return {
    title: 'Turn photos into moments',
    message:
      'Choose as many as you like. We’ll sort them into moments by when and where they were taken, and you check them before anything is saved.',
  };
}
