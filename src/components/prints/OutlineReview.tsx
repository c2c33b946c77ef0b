import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  confirmPicture,
  countWaitingPrints,
  listUnconfirmedPictures,
  type Picture,
  type PrintOutline,
  type ScanSession,
} from '@/domain/prints/scan-session';
import { formatCount } from '@/domain/text';
import { useOutlineEditor } from '@/hooks/prints/use-outline-editor';
import { useUpdateScanSession } from '@/hooks/prints/use-scan-session';
import { useBottomInset } from '@/hooks/use-bottom-clearance';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useMutation } from '@/hooks/use-mutation';
import { Button } from '../ui/Button';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { CornerControls } from './CornerControls';
import { OutlineCanvas } from './OutlineCanvas';
import { PrintLimitCallout } from './PrintLimitCallout';

interface OutlineReviewProps {
  session: ScanSession;
  picture: Picture;
  onScanMore: () => void;
}

/** The prints found in one picture. The panel's height is fixed, so the picture never moves under a finger. */
export function OutlineReview({
  session,
  picture,
  onScanMore,
}: OutlineReviewProps): ReactNode {
  const editor = useOutlineEditor(picture);
  const { outlines, includedCount, selectedIndex } = editor;
  const updateSession = useUpdateScanSession();
  const paddingBottom = Math.max(useBottomInset(), 16);
  const isShort = useIsShortWindow();
  const size = isShort ? 'compact' : 'regular';
  const isLast = listUnconfirmedPictures(session).length === 1;
  const { mutate: confirm } = useMutation({
    mutationFn: async (input: {
      outlines: PrintOutline[];
      scansMore?: true;
    }) => {
      await updateSession(current =>
        confirmPicture(current, picture.id, input.outlines),
      );
      if (input.scansMore) onScanMore();
    },
  });

  return (
    <>
      <StackHeader
        title={
          session.pictures.length > 1
            ? `Picture ${session.pictures.indexOf(picture) + 1} of ${session.pictures.length}`
            : 'Old prints'
        }
        dismissKind="cancel"
        // With more pictures waiting, Cancel leaves them all for later.
        onDismiss={isLast ? () => confirm({ outlines: [] }) : undefined}
      />
      <OutlineCanvas picture={picture} editor={editor} />
      <View
        className="gap-2 px-5"
        style={{ height: (isShort ? 230 : 290) + paddingBottom, paddingBottom }}
      >
        {selectedIndex === null ? (
          <>
            <ScrollView contentContainerClassName="grow justify-center gap-1">
              <FoundSummary foundCount={picture.foundCount} isShort={isShort} />
              <PrintLimitCallout printCount={countWaitingPrints(session)} />
              <Button
                label="Add one we missed"
                icon={Plus}
                variant="text"
                size="compact"
                onPress={editor.addOutline}
              />
            </ScrollView>
            <Button
              label={getConfirmLabel(includedCount)}
              size={size}
              onPress={() => confirm({ outlines })}
            />
            {isLast && (
              <Button
                label={`Keep ${includedCount === 1 ? 'it' : 'them'} and scan more`}
                icon={picture.origin === 'camera' ? Camera : Images}
                variant="secondary"
                size={size}
                isDisabled={includedCount === 0}
                onPress={() => confirm({ outlines, scansMore: true })}
              />
            )}
          </>
        ) : (
          <>
            <ScrollView contentContainerClassName="grow justify-center gap-1">
              <PanelTitle isShort={isShort}>
                {`Print ${editor.getNumber(selectedIndex)}`}
              </PanelTitle>
              <CornerControls editor={editor} />
            </ScrollView>
            <View className="flex-row gap-2">
              <Button
                label="Leave it out"
                variant="secondary"
                size={size}
                className="flex-1 px-2"
                onPress={editor.excludeSelected}
              />
              <Button
                label="Done"
                size={size}
                className="flex-1 px-2"
                onPress={editor.clearSelection}
              />
            </View>
          </>
        )}
      </View>
    </>
  );
}

function getConfirmLabel(includedCount: number): string {
  if (includedCount === 0) return 'Leave this picture out';
  return includedCount === 1 ? 'Use this one' : `Use these ${includedCount}`;
}

function FoundSummary({
  foundCount,
  isShort,
}: {
  foundCount: number;
  isShort: boolean;
}): ReactNode {
  return (
    <>
      <PanelTitle isShort={isShort}>
        {foundCount > 0
          ? `We found ${formatCount(foundCount, 'print')}`
          : 'Use the whole picture?'}
      </PanelTitle>
      <Text className="text-center text-[15px] text-muted-foreground">
        {foundCount > 0
          ? 'Drag a corner, or tap a number for more.'
          : 'We found no edges. If there are some, drag the corners to them.'}
      </Text>
    </>
  );
}

function PanelTitle({
  isShort,
  children,
}: {
  isShort: boolean;
  children: string;
}): ReactNode {
  return (
    <Text
      role="heading"
      variant={isShort ? 'cardTitle' : 'heading'}
      maxFontSizeMultiplier={1.3}
      className="text-center"
    >
      {children}
    </Text>
  );
}
