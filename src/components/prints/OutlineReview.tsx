import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  countWaitingPrints,
  createOutlines,
  listUnconfirmedPictures,
  type Picture,
  type ScanSession,
} from '@/domain/prints/scan-session';
import { useOutlineEditor } from '@/hooks/prints/use-outline-editor';
import { useConfirmPicture } from '@/hooks/prints/use-scan-session';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { StackHeader } from '../ui/StackHeader';
import { CornerPanel } from './CornerPanel';
import { FoundPanel } from './FoundPanel';
import { OutlineCanvas } from './OutlineCanvas';
import { PrintLimitCallout } from './PrintLimitCallout';

interface OutlineReviewProps {
  session: ScanSession;
  picture: Picture;
  onScanMore: () => void;
}

/** The prints found in one picture. */
export function OutlineReview({
  session,
  picture,
  onScanMore,
}: OutlineReviewProps): ReactNode {
  const { pictures } = session;
  const editor = useOutlineEditor(picture);
  const { outlines, selectedIndex } = editor;
  const confirm = useConfirmPicture(picture.id);
  const isShort = useIsShortWindow();
  const isLast = listUnconfirmedPictures(session).length === 1;
  const limitCallout = (
    <PrintLimitCallout printCount={countWaitingPrints(session)} />
  );

  return (
    <>
      <StackHeader
        title={
          pictures.length > 1
            ? `Picture ${pictures.indexOf(picture) + 1} of ${pictures.length}`
            : 'Old prints'
        }
        dismissKind="cancel"
        // With more pictures waiting, Cancel leaves them all for later.
        onDismiss={isLast ? () => confirm({ outlines: [] }) : undefined}
      />
      {!isShort && <View className="px-5">{limitCallout}</View>}
      <OutlineCanvas picture={picture} editor={editor} />
      {selectedIndex === null ? (
        <FoundPanel
          picture={picture}
          editor={editor}
          onConfirm={() => confirm({ outlines })}
          onUseWholePicture={() => confirm({ outlines: createOutlines([]) })}
          onScanMore={
            isLast
              ? () => confirm({ outlines, onConfirmed: onScanMore })
              : undefined
          }
        >
          {isShort && limitCallout}
        </FoundPanel>
      ) : (
        <CornerPanel editor={editor} number={editor.getNumber(selectedIndex)} />
      )}
    </>
  );
}
