import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getAdjustedSize } from '@/domain/adjustment/adjustment-geometry';
import { FULL_CROP, type CropHandle } from '@/domain/adjustment/crop';
import {
  straightenAdjustment,
  turnAdjustment,
} from '@/domain/adjustment/edit-adjustment';
import type { Rect, Size } from '@/domain/geometry';
import type { PhotoAdjustment, StoredImage } from '@/domain/photo-image';
import { useRevivedPreview } from '@/hooks/photos/use-revived-preview';
import { useServices } from '@/hooks/use-services';
import { getPhotoUri } from '@/lib/photos/photo-files';
import { PhotoToolButton } from '../photos/PhotoToolButton';
import { Text } from '../ui/Text';
import { AdjustedPreview } from './AdjustedPreview';
import { BeforeAfterSlider } from './BeforeAfterSlider';
import { CropControls } from './CropControls';
import { CropFrame, HANDLE_LABELS } from './CropFrame';
import { GuideLines } from './GuideLines';
import { PhotoViewport } from './PhotoViewport';
import { RevertButton } from './RevertButton';
import { StraightenDial } from './StraightenDial';

type Tool = 'crop' | 'straighten';

interface AdjustmentEditorProps {
  original: StoredImage;
  adjustment: PhotoAdjustment;
  onChange: (adjustment: PhotoAdjustment) => void;
}

export function AdjustmentEditor({
  original,
  adjustment,
  onChange,
}: AdjustmentEditorProps): ReactNode {
  const { fileSystem } = useServices();
  const [tool, setTool] = useState<Tool | null>(null);
  const [handle, setHandle] = useState<CropHandle>('frame');
  const { crop, isRevived, straightenDegrees } = adjustment;
  const isComparing = isRevived && tool === null;
  const originalUri = getPhotoUri(fileSystem, original.id, 'full');
  const revivedUri = useRevivedPreview(original, adjustment, isComparing);
  const shownAdjustment =
    tool === 'crop' ? { ...adjustment, crop: FULL_CROP } : adjustment;
  const setCrop = (newCrop: Rect): void =>
    onChange({ ...adjustment, crop: newCrop });
  const toggleTool = (pressedTool: Tool): void =>
    setTool(pressedTool === tool ? null : pressedTool);

  function renderPhoto(size: Size): ReactNode {
    const previewProps = { adjustment: shownAdjustment, size };
    const before = <AdjustedPreview uri={originalUri} {...previewProps} />;
    return (
      <>
        <View role="img" accessible aria-label="The photo">
          {before}
          {isRevived && revivedUri !== undefined && (
            <View className="absolute">
              <AdjustedPreview uri={revivedUri} {...previewProps} />
            </View>
          )}
        </View>
        {isComparing && revivedUri !== undefined && (
          <BeforeAfterSlider width={size.width} before={before} />
        )}
        {tool === 'straighten' && <GuideLines cellCount={6} />}
        {tool === 'crop' && (
          <CropFrame
            size={size}
            shape="rectangle"
            crop={crop}
            onChange={setCrop}
            selection={{ handle, onSelect: setHandle }}
          />
        )}
      </>
    );
  }

  return (
    <PhotoViewport
      imageSize={getAdjustedSize(original, shownAdjustment)}
      renderPhoto={renderPhoto}
    >
      <View className="min-h-[72px] justify-center gap-2">
        {tool === 'crop' && (
          <>
            <Text
              variant="secondary"
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              Drag, or move the {HANDLE_LABELS[handle].toLowerCase()}:
            </Text>
            <CropControls crop={crop} handle={handle} onChange={setCrop} />
          </>
        )}
        {tool === 'straighten' && (
          <StraightenDial
            degrees={straightenDegrees}
            onChange={degrees =>
              onChange(straightenAdjustment(adjustment, degrees))
            }
          />
        )}
      </View>
      <View className="flex-row">
        <PhotoToolButton
          icon={Crop}
          label="Crop"
          isOn={tool === 'crop'}
          onPress={() => toggleTool('crop')}
        />
        <PhotoToolButton
          icon={Scan}
          label="Straighten"
          isOn={tool === 'straighten'}
          onPress={() => toggleTool('straighten')}
        />
        <PhotoToolButton
          icon={RotateCw}
          label="Turn"
          onPress={() => onChange(turnAdjustment(adjustment))}
        />
        <PhotoToolButton
          icon={Sun}
          label="Revive"
          isOn={isRevived}
          isBusy={isComparing && revivedUri === undefined}
          onPress={() => {
            setTool(null);
            onChange({ ...adjustment, isRevived: !isRevived });
          }}
        />
      </View>
      <RevertButton adjustment={adjustment} onRevert={onChange} />
    </PhotoViewport>
  );
}
