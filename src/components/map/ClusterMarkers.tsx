import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { fitCamera } from '@/domain/map/camera';
import {
  canSplitCluster,
  clusterMoments,
  type Cluster,
  type LocatedMoment,
} from '@/domain/map/clusters';
import { MAX_ZOOM } from '@/domain/map/projection';
import { isInTileRange } from '@/domain/map/tiles';
import type { MapCamera } from '@/hooks/map/use-map-camera';
import { ClusterMarker } from './ClusterMarker';

interface ClusterMarkersProps {
  map: MapCamera;
  moments: LocatedMoment[];
}

export function ClusterMarkers({
  map,
  moments,
}: ClusterMarkersProps): ReactNode {
  const navigation = useNavigation();
  const { zoom } = map.tileRange;
  // A pan changes `map` but not `zoom`, and must not cluster again.
  const clusters = useMemo(
    () => clusterMoments(moments, zoom),
    [moments, zoom],
  );

  function openCluster(cluster: Cluster): void {
    if (cluster.moments.length === 1) {
      navigation.navigate('MomentDetail', { momentId: cluster.anchor.id });
    } else if (canSplitCluster(cluster)) {
      const camera = fitCamera(cluster.moments, map.viewport, MAX_ZOOM);
      scheduleOnUI(map.animateTo, {
        ...camera,
        zoom: Math.max(camera.zoom, zoom + 1),
      });
    } else {
      navigation.navigate('PlaceMoments', {
        momentIds: cluster.moments.map(({ id }) => id),
      });
    }
  }

  return clusters
    .filter(({ anchor }) => isInTileRange(anchor, map.tileRange))
    .map(cluster => (
      <ClusterMarker
        key={cluster.anchor.id}
        map={map}
        cluster={cluster}
        onPress={openCluster}
      />
    ));
}
