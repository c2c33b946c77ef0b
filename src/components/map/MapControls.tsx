import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnUI } from 'react-native-worklets';
import type { Camera } from '@/domain/map/camera';
import type { Size } from '@/domain/geometry';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/projection';
import type { MapCamera } from '@/hooks/map/use-map-camera';
import { FLOATING_SHADOW } from '@/theme/effects';
import { IconButton } from '../ui/IconButton';

export interface MapHome {
  label: string;
  getCamera: (viewport: Size) => Camera;
}

export function MapControls({
  map,
  home,
}: {
  map: MapCamera;
  home: MapHome;
}): ReactNode {
  const { viewport, tileRange, stepZoom, animateTo } = map;
  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  const right = useSafeAreaInsets().right + 16;
  return (
    <View className="absolute top-4 gap-3" style={{ right }}>
      <View
        className="rounded-full border border-border bg-card dark:border-control"
        style={FLOATING_SHADOW}
      >
        <IconButton
          icon={Plus}
          label="Zoom in"
          className="border-0"
          isDisabled={tileRange.zoom === MAX_ZOOM}
          onPress={() => scheduleOnUI(stepZoom, 1, center)}
        />
        <View className="mx-2.5 h-px bg-border" />
        <IconButton
          icon={Minus}
          label="Zoom out"
          className="border-0"
          isDisabled={tileRange.zoom === MIN_ZOOM}
          onPress={() => scheduleOnUI(stepZoom, -1, center)}
        />
      </View>
      <View
        className="rounded-full border border-border bg-card dark:border-control"
        style={FLOATING_SHADOW}
      >
        <IconButton
          icon={LocateFixed}
          label={home.label}
          className="border-0"
          onPress={() => scheduleOnUI(animateTo, home.getCamera(viewport))}
        />
      </View>
    </View>
  );
}
