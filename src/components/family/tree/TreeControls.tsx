import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isScaleReadable } from '@/domain/family/tree-camera';
import type { SceneCamera } from '@/hooks/family/use-tree-scene';
import { IconButton } from '../../ui/IconButton';

interface TreeControlsProps {
  camera: SceneCamera;
  /** True when part of the tree is outside the viewport. */
  hasOverflow: boolean;
  homeLabel: string;
  onHome: () => void;
}

export function TreeControls({
  camera,
  hasOverflow,
  homeLabel,
  onHome,
}: TreeControlsProps): ReactNode {
  const isReadable = isScaleReadable(camera.mountedCamera.scale);
  return (
    <View className="absolute bottom-0 right-[25px] flex-row gap-2">
      {!isReadable && (
        <IconButton icon={ZoomIn} label="Zoom in" onPress={camera.zoomIn} />
      )}
      {isReadable && hasOverflow && (
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={camera.showOverview}
        />
      )}
      <IconButton icon={LocateFixed} label={homeLabel} onPress={onHome} />
    </View>
  );
}
