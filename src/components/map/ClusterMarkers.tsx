import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { fitCamera } from '@/domain/map/camera';
import { canSplitCluster, type Cluster } from '@/domain/map/clusters';
import { MAX_ZOOM } from '@/domain/map/projection';
import type { MapCamera } from '@/hooks/map/use-map-camera';
import { ClusterMarker } from './ClusterMarker';

interface ClusterMarkersProps {
  map: MapCamera;
  clusters: Cluster[];
}

export function ClusterMarkers({
  map,
  clusters,
}: ClusterMarkersProps): ReactNode {
  const navigation = useNavigation();
  const { zoom } = map.tileRange;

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

  return clusters.map(cluster => (
    <ClusterMarker
      key={cluster.anchor.id}
      map={map}
      cluster={cluster}
      onPress={openCluster}
    />
  ));
}
