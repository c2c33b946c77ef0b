import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import {
  countWaitingPrints,
  getPrint,
  type ScanSession,
} from '@/domain/prints/scan-session';
import {
  useDuplicateTitle,
  useOpenedPrint,
} from '@/hooks/prints/use-opened-print';
import { usePrintEditor } from '@/hooks/prints/use-print-editor';
import type { OpenedPrint } from '@/lib/prints/open-print';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ErrorState } from '../ui/ErrorState';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StackHeader } from '../ui/StackHeader';
import { PrintFields } from './PrintFields';
import { PrintLimitCallout } from './PrintLimitCallout';
import { PrintPreview } from './PrintPreview';
import { PrintTools } from './PrintTools';

/** The session's current print. Mount it anew for each `printIndex`. */
export function PrintStep({ session }: { session: ScanSession }): ReactNode {
  const { data: opened, error, refetch } = useOpenedPrint(session.printIndex);
  if (opened) {
    return (
      <PrintForm
        key={opened.state.form.id}
        session={session}
        opened={opened}
        onReopen={refetch}
      />
    );
  }
  return (
    <>
      <StackHeader title={getTitle(session)} />
      <ScreenBody>
        {error ? (
          <ErrorState
            title="This print couldn’t be cut out"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <>
            <Skeleton className="h-64" />
            <Skeleton className="mt-16 h-52" />
          </>
        )}
      </ScreenBody>
    </>
  );
}

function getTitle({ prints, printIndex }: ScanSession): string {
  return `Print ${printIndex + 1} of ${prints.length}`;
}

function PrintForm({
  session,
  opened,
  onReopen,
}: {
  session: ScanSession;
  opened: OpenedPrint;
  /** Called after the print has moved to another moment. */
  onReopen: () => unknown;
}): ReactNode {
  const { prints, printIndex } = session;
  const { isNew } = opened.state;
  const navigation = useNavigation();
  const editor = usePrintEditor(session, opened, onReopen);
  const { form, printPhoto, move, isMoving } = editor;
  const { photo, quarterTurns } = printPhoto;
  const isLast = printIndex === prints.length - 1;

  return (
    <FormProvider {...form}>
      <StackHeader
        title={getTitle(session)}
        onDismiss={printIndex > 0 ? () => move('previous') : undefined}
      >
        {isNew && (
          <Button
            label="Skip"
            variant="text"
            size="compact"
            className="px-1"
            isDisabled={isMoving}
            onPress={() => move('skip')}
          />
        )}
      </StackHeader>
      <ScreenBody>
        <View className="gap-2.5">
          {isNew && (
            <PrintLimitCallout printCount={countWaitingPrints(session)} />
          )}
          <PrintPreview
            label="The print"
            image={getShownImage<StoredImage>(photo)}
            quarterTurns={quarterTurns}
          />
          <PrintTools printPhoto={printPhoto} isDisabled={isMoving} />
          {isNew && <DuplicateCallout session={session} photo={photo} />}
          <PrintFields
            printIndex={printIndex}
            opened={opened}
            editor={editor}
          />
          <Button
            label="Finish later"
            variant="mutedText"
            size="compact"
            onPress={() => navigation.goBack()}
          />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isLast ? 'Finish' : 'Next print'}
          isBusy={isMoving}
          onPress={() => move('next')}
        />
      </ScreenFooter>
    </FormProvider>
  );
}

function DuplicateCallout({
  session,
  photo,
}: {
  session: ScanSession;
  photo: StoredImage;
}): ReactNode {
  const { picture } = getPrint(session, session.printIndex);
  const title = useDuplicateTitle(photo, picture.sha256);
  if (title === null) return null;
  return (
    <Callout
      icon={Copy}
      message={`This looks like the photo in “${title}”. Skip it if you don’t want it twice.`}
    />
  );
}
