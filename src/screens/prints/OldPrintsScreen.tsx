import { useLayoutEffect, type ReactNode } from 'react';
import { OutlineReview } from '@/components/prints/OutlineReview';
import { PrintStep } from '@/components/prints/PrintStep';
import { ScanIntroduction } from '@/components/prints/ScanIntroduction';
import { DarkScheme } from '@/components/ui/DarkScheme';
import { ProgressState } from '@/components/ui/ProgressState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { listUnconfirmedPictures } from '@/domain/prints/scan-session';
import {
  useAddPictures,
  type PictureAdder,
} from '@/hooks/prints/use-add-pictures';
import { useScanSession } from '@/hooks/prints/use-scan-session';
import { useStatusBarStyle } from '@/hooks/use-theme';
import type { StackScreenProps } from '@/navigation/routes';

/** Shows the step that the stored session has reached, so a restart resumes it. */
export function OldPrintsScreen({
  navigation,
  route,
}: StackScreenProps<'OldPrints'>): ReactNode {
  const session = useScanSession();
  const adder = useAddPictures(route.params?.pickedPhotos);
  const current = adder.isPending ? undefined : session;
  const picture = current && listUnconfirmedPictures(current)[0];
  const systemStyle = useStatusBarStyle();
  const statusBarStyle = picture ? 'light' : systemStyle;
  useLayoutEffect(
    () => navigation.setOptions({ statusBarStyle }),
    [navigation, statusBarStyle],
  );

  if (picture) {
    return (
      <DarkScheme>
        <Screen>
          <OutlineReview
            key={picture.id}
            session={current}
            picture={picture}
            onScanMore={() => adder.addPictures(picture.origin)}
          />
        </Screen>
      </DarkScheme>
    );
  }
  if (current?.prints.length) {
    return (
      <Screen>
        <PrintStep key={current.printIndex} session={current} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title="Old prints" dismissKind="close" />
      {session ? (
        <PictureStep adder={adder} />
      ) : (
        <Skeleton className="mx-5 h-64" />
      )}
    </Screen>
  );
}

function PictureStep({ adder }: { adder: PictureAdder }): ReactNode {
  const { pictureCount, progress, cancel } = adder;
  if (pictureCount === 0) return <ScanIntroduction adder={adder} />;
  return (
    <ScreenBody>
      <ProgressState
        title="Looking for prints"
        message={
          pictureCount === 1
            ? 'This only takes a moment.'
            : `Going through ${pictureCount} pictures.`
        }
        progress={progress}
        onCancel={cancel}
      />
    </ScreenBody>
  );
}
