import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import {
  CLUSTER_SPACING,
  getCoverMoment,
  type Cluster,
} from '@/domain/map/clusters';
import type { MomentDetails } from '@/domain/moment';
import { getPlaceLabel } from '@/domain/place';
import { formatCount, formatNumber, joinDetails } from '@/domain/text';
import { useMoment } from '@/hooks/moments/use-moment';
import type { MapCamera } from '@/hooks/map/use-map-camera';
import { FLOATING_SHADOW } from '@/theme/effects';
import { MomentThumbnail } from '../photos/MomentThumbnail';
import { Text } from '../ui/Text';
import { MapMarker } from './MapMarker';

const MARKER_SIZE = { width: CLUSTER_SPACING, height: CLUSTER_SPACING };
/** The part of `MARKER_SIZE` that is drawn. */
export const CLUSTER_DRAWN_SIZE = { width: 50, height: 58 };

interface ClusterMarkerProps {
  map: MapCamera;
  cluster: Cluster;
  onPress: (cluster: Cluster) => void;
}

function getMarkerLabel(
  cover: MomentDetails | null | undefined,
  momentCount: number,
): string {
  return joinDetails([
    cover && momentCount === 1
      ? cover.title
      : formatCount(momentCount, 'moment'),
    getPlaceLabel(cover?.place ?? null),
  ]);
}

/** A thumbnail of one of the cluster's photos, with the number of its moments. */
export function ClusterMarker({
  map,
  cluster,
  onPress,
}: ClusterMarkerProps): ReactNode {
  const cover = useMoment(getCoverMoment(cluster).id);
  const { x, y } = cluster.anchor;
  const position = useDerivedValue(() => ({ x, y }));
  const momentCount = cluster.moments.length;

  return (
    <MapMarker map={map} position={position} size={MARKER_SIZE}>
      <Pressable
        role="button"
        aria-label={getMarkerLabel(cover, momentCount)}
        onPress={() => onPress(cluster)}
        className="flex-1 items-center justify-end pb-2 active:opacity-70"
      >
        <View
          className="rounded-[14px] bg-overlay-foreground p-[3px]"
          style={FLOATING_SHADOW}
        >
          <View className="absolute -bottom-[5px] left-[19px] h-3 w-3 rotate-45 rounded-[2px] bg-overlay-foreground" />
          <MomentThumbnail
            moment={cover}
            className="h-11 w-11 rounded-[11px]"
          />
        </View>
        {momentCount > 1 && (
          <View className="absolute -top-0.5 right-0 min-w-[22px] items-center rounded-full bg-primary px-1.5 py-[3px]">
            <Text
              maxFontSizeMultiplier={1.2}
              className="font-sans-semibold text-[12px] leading-[16px] text-primary-foreground"
            >
              {formatNumber(momentCount)}
            </Text>
          </View>
        )}
      </Pressable>
    </MapMarker>
  );
}
