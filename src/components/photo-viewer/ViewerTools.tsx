import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Crop from 'lucide-react-native/icons/crop';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Moment } from '@/domain/moment';
import type { DeviceImage, DevicePhoto } from '@/domain/photo';
import { useAdjustSavedPhoto } from '@/hooks/photos/use-adjust-photo';
import { usePrintBack } from '@/hooks/photos/use-print-back';
import { listPhotoSourceItems } from '../photos/photo-source-items';
import { PhotoToolButton } from '../photos/PhotoToolButton';
import { MenuSheet } from '../ui/MenuSheet';
import { CaptionTool } from './CaptionTool';
import { PortraitTool } from './PortraitTool';

interface ViewerToolsProps {
  moment: Moment;
  photo: DevicePhoto;
  /** Null while the front is shown. */
  shownBack: DeviceImage | null;
  onSideChange: (isBackShown: boolean) => void;
}

/** The button that turns the print over is last on both sides. */
export function ViewerTools({
  moment,
  photo,
  shownBack,
  onSideChange,
}: ViewerToolsProps): ReactNode {
  const adjustPhoto = useAdjustSavedPhoto(photo);
  const printBack = usePrintBack(photo, onSideChange);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      {shownBack ? (
        <>
          <PhotoToolButton
            icon={RefreshCw}
            label="Change"
            onPress={() => setIsMenuOpen(true)}
          />
          {shownBack.status === 'local' && (
            <PhotoToolButton
              icon={RotateCw}
              label="Rotate"
              isBusy={printBack.isRotating}
              onPress={() => printBack.rotateBack(shownBack)}
            />
          )}
        </>
      ) : (
        <>
          <PhotoToolButton icon={Crop} label="Adjust" onPress={adjustPhoto} />
          <CaptionTool photo={photo} />
          <PortraitTool moment={moment} photo={photo} />
        </>
      )}
      <PhotoToolButton
        icon={FlipHorizontal}
        label={photo.back ? 'Turn over' : 'The back'}
        isBusy={printBack.isImporting}
        onPress={() =>
          photo.back ? onSideChange(!shownBack) : setIsMenuOpen(true)
        }
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={photo.back ? 'Change the back' : 'Add the back of this print'}
        items={[
          ...listPhotoSourceItems(printBack.importBack),
          photo.back !== null && {
            title: 'Remove the back',
            icon: Trash,
            isDestructive: true,
            onPress: printBack.removeBack,
          },
        ]}
      />
    </>
  );
}
