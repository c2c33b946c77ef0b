import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Picture } from '@/domain/prints/scan-session';
import { formatCount } from '@/domain/text';
import type { OutlineEditor } from '@/hooks/prints/use-outline-editor';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Button } from '../ui/Button';
import { OutlinePanel } from './OutlinePanel';

interface FoundPanelProps {
  picture: Picture;
  editor: OutlineEditor;
  onConfirm: () => void;
  /** For a scan of one print, in which a door or a window was taken for a print. */
  onUseWholePicture: () => void;
  /** Absent while more pictures wait. */
  onScanMore: (() => void) | undefined;
  /** A note below the hint. */
  children: ReactNode;
}

export function FoundPanel({
  picture: { foundCount, origin },
  editor: { includedCount, addOutline },
  onConfirm,
  onUseWholePicture,
  onScanMore,
  children,
}: FoundPanelProps): ReactNode {
  const size = useIsShortWindow() ? 'compact' : 'regular';
  return (
    <OutlinePanel
      title={
        foundCount > 0
          ? `We found ${formatCount(foundCount, 'print')}`
          : 'Use the whole picture?'
      }
      hint={
        foundCount > 0
          ? 'Tap one to fix it or leave it out.'
          : 'We found no edges. If there are some, drag the corners to them.'
      }
      controls={
        <>
          {children}
          <Button
            label="Add one we missed"
            icon={Plus}
            variant="text"
            size="compact"
            onPress={addOutline}
          />
        </>
      }
    >
      <Button
        label={getConfirmLabel(includedCount)}
        size={size}
        onPress={onConfirm}
      />
      {includedCount === 0 && (
        <Button
          label="Use the whole picture"
          variant="secondary"
          size={size}
          onPress={onUseWholePicture}
        />
      )}
      {includedCount > 0 && onScanMore && (
        <Button
          label={`Keep ${includedCount === 1 ? 'it' : 'them'} and scan more`}
          icon={origin === 'camera' ? Camera : Images}
          variant="secondary"
          size={size}
          onPress={onScanMore}
        />
      )}
    </OutlinePanel>
  );
}

function getConfirmLabel(includedCount: number): string {
  if (includedCount === 0) return 'Leave this picture out';
  return includedCount === 1 ? 'Use this one' : `Use these ${includedCount}`;
}
