import MapIcon from 'lucide-react-native/icons/map';
import { useCallback, type ReactNode } from 'react';
import { CLUSTER_DRAWN_SIZE } from '@/components/map/ClusterMarker';
import { ClusterMarkers } from '@/components/map/ClusterMarkers';
import { InteractiveMap } from '@/components/map/InteractiveMap';
import { MapPanel } from '@/components/map/MapPanel';
import { MapScreenLayout } from '@/components/map/MapScreenLayout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { formatLifeMapTitle } from '@/domain/family/subject';
import { fitCamera, TOWN_ZOOM } from '@/domain/map/camera';
import { clusterMoments, type LocatedMoment } from '@/domain/map/clusters';
import { formatCount } from '@/domain/text';
import { useSubjectName } from '@/hooks/family/use-people';
import { useLocatedMoments } from '@/hooks/map/use-located-moments';
import type { StackScreenProps } from '@/navigation/routes';

export function LifeMapScreen({
  navigation,
}: StackScreenProps<'LifeMap'>): ReactNode {
  const moments = useLocatedMoments();
  const title = formatLifeMapTitle(useSubjectName());
  return (
    <MapScreenLayout header={<StackHeader title={title} />}>
      {!moments && <Skeleton className="flex-1 rounded-none" />}
      {moments?.length === 0 && <NoPlaces onBack={() => navigation.goBack()} />}
      {moments && moments.length > 0 && <LifeMap moments={moments} />}
    </MapScreenLayout>
  );
}

function LifeMap({ moments }: { moments: LocatedMoment[] }): ReactNode {
  const listClusters = useCallback(
    (zoom: number) => clusterMoments(moments, zoom),
    [moments],
  );
  return (
    <InteractiveMap
      home={{
        label: 'Show all my places',
        getCamera: viewport => fitCamera(moments, viewport, TOWN_ZOOM),
      }}
      listMarkers={listClusters}
      markerSize={CLUSTER_DRAWN_SIZE}
      renderMarkers={(map, clusters) => (
        <ClusterMarkers map={map} clusters={clusters} />
      )}
      renderPanel={() => (
        <MapPanel
          title={`${formatCount(moments.length, 'moment')} on the map`}
          hint="Tap a picture to see what happened there."
        />
      )}
    />
  );
}

function NoPlaces({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <ScreenBody>
      <EmptyState
        icon={MapIcon}
        title="No places yet"
        message="Open a moment and tap “Add a pin”, or choose its place as you write it. It will appear here."
      >
        <Button
          label="Back to my timeline"
          variant="secondary"
          onPress={onBack}
        />
      </EmptyState>
    </ScreenBody>
  );
}
