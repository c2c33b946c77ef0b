import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import {
  countWaitingPrints,
  formatPrintPosition,
  getPrint,
  type ScanSession,
} from '@/domain/prints/scan-session';
import { useDuplicateTitle } from '@/hooks/prints/use-opened-print';
import { usePrintEditor } from '@/hooks/prints/use-print-editor';
import type { OpenedPrint } from '@/lib/prints/open-print';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { PrintFields } from './PrintFields';
import { PrintLimitCallout } from './PrintLimitCallout';
import { PrintPreview } from './PrintPreview';
import { PrintTools } from './PrintTools';

export function PrintForm({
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
        title={formatPrintPosition(session)}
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
        {/* Text typed during the save would be lost with this form. */}
        <View className="gap-2.5" pointerEvents={isMoving ? 'none' : 'auto'}>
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
