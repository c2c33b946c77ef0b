import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  confirmPicture,
  countWaitingPrints,
  listUnconfirmedPictures,
  type Picture,
  type PrintOutline,
  type ScanSession,
} from '@/domain/prints/scan-session';
import { useOutlineEditor } from '@/hooks/prints/use-outline-editor';
import { useUpdateScanSession } from '@/hooks/prints/use-scan-session';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useMutation } from '@/hooks/use-mutation';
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
  const updateSession = useUpdateScanSession();
  const isShort = useIsShortWindow();
  const isLast = listUnconfirmedPictures(session).length === 1;
  const limitCallout = (
    <PrintLimitCallout printCount={countWaitingPrints(session)} />
  );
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
          onScanMore={
            isLast ? () => confirm({ outlines, scansMore: true }) : undefined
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
