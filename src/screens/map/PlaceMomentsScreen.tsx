import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { PlaceMomentRow } from '@/components/map/PlaceMomentRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { formatCount } from '@/domain/text';
import { useLocatedMoments } from '@/hooks/map/use-located-moments';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import type { StackScreenProps } from '@/navigation/routes';

/** The moments that share one spot of the map. */
export function PlaceMomentsScreen({
  route,
}: StackScreenProps<'PlaceMoments'>): ReactNode {
  const paddingBottom = useBottomClearance();
  // A moment that is opened from here and deleted leaves the list and its count.
  const clusterIds = new Set(route.params.momentIds);
  const moments = useLocatedMoments()?.filter(({ id }) => clusterIds.has(id));

  return (
    <Screen>
      <StackHeader
        title={moments ? `${formatCount(moments.length, 'moment')} here` : ''}
      />
      <FlashList
        data={moments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PlaceMomentRow momentId={item.id} />}
        contentContainerStyle={{
          paddingHorizontal: 20,
          paddingTop: 8,
          paddingBottom,
        }}
      />
    </Screen>
  );
}
