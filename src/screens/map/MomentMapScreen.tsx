import type { ReactNode } from 'react';
import { DraggablePin, PIN_SIZE } from '@/components/map/DraggablePin';
import { InteractiveMap } from '@/components/map/InteractiveMap';
import { MapScreenLayout } from '@/components/map/MapScreenLayout';
import { PinPanel } from '@/components/map/PinPanel';
import { MomentNotFound } from '@/components/moment-detail/MomentNotFound';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { fitCamera, TOWN_ZOOM } from '@/domain/map/camera';
import {
  toCoordinates,
  toWorldPoint,
  type WorldPoint,
} from '@/domain/map/projection';
import type { Moment } from '@/domain/moment';
import { getCoordinates } from '@/domain/place';
import { useMoment } from '@/hooks/moments/use-moment';
import { useLocatedMoments } from '@/hooks/map/use-located-moments';
import { usePinEditor } from '@/hooks/map/use-pin-editor';
import type { StackScreenProps } from '@/navigation/routes';

/** A moment without a pin opens on the story's other places, no closer than this. */
const REGION_ZOOM = 5;

export function MomentMapScreen({
  route,
}: StackScreenProps<'MomentMap'>): ReactNode {
  const moment = useMoment(route.params.momentId);
  if (moment === null) return <MomentNotFound />;
  if (moment) return <MomentMap moment={moment} />;
  return (
    <MapScreenLayout header={<StackHeader title="Map" />}>
      <Skeleton className="flex-1 rounded-none" />
    </MapScreenLayout>
  );
}

function MomentMap({ moment }: { moment: Moment }): ReactNode {
  const editor = usePinEditor(moment);
  const { pin } = editor;
  const otherPlaces = useLocatedMoments(getCoordinates(moment.place) === null);
  const homePoints = pin ? [toWorldPoint(pin)] : otherPlaces;
  const movePin = (point: WorldPoint): void =>
    editor.movePin(toCoordinates(point));

  return (
    <MapScreenLayout
      header={
        <StackHeader title="Map">
          <Button
            label="Save"
            size="compact"
            isDisabled={!editor.canSave}
            onPress={editor.savePin}
          />
        </StackHeader>
      }
    >
      {homePoints ? (
        <InteractiveMap
          home={{
            label: pin ? 'Show the pin' : 'Show my places',
            getCamera: viewport =>
              fitCamera(homePoints, viewport, pin ? TOWN_ZOOM : REGION_ZOOM),
          }}
          onTap={movePin}
          listMarkers={() => (pin ? [{ anchor: toWorldPoint(pin) }] : [])}
          markerSize={PIN_SIZE}
          renderMarkers={map =>
            pin && <DraggablePin map={map} coordinates={pin} onMove={movePin} />
          }
          renderPanel={getCamera => (
            <PinPanel
              editor={editor}
              onPinCenter={() => movePin(getCamera())}
            />
          )}
        />
      ) : (
        <Skeleton className="flex-1 rounded-none" />
      )}
    </MapScreenLayout>
  );
}
