import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { DeletedItemCard } from '@/components/recently-deleted/DeletedItemCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { RETENTION_DAYS } from '@/domain/record';
import {
  useDeletedItems,
  usePurgeAllItems,
} from '@/hooks/recently-deleted/use-deleted-items';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import type { StackScreenProps } from '@/navigation/routes';

const EXPLANATION = `Deleted moments, photos, recordings, people and stories wait here for ${RETENTION_DAYS} days before they are erased.`;

export function RecentlyDeletedScreen({
  navigation,
}: StackScreenProps<'RecentlyDeleted'>): ReactNode {
  const items = useDeletedItems();
  const purgeAllItems = usePurgeAllItems();
  const paddingBottom = useBottomClearance();
  return (
    <Screen>
      <StackHeader title="Recently deleted" />
      {!items && <Skeleton className="mx-5 mt-2 h-32" />}
      {items?.length === 0 && (
        <ScreenBody>
          <EmptyState icon={Trash} title="Nothing here" message={EXPLANATION}>
            <Button
              label="Done"
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        </ScreenBody>
      )}
      {items && items.length > 0 && (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DeletedItemCard item={item} />}
          contentContainerStyle={{ paddingBottom }}
          ListFooterComponent={
            items.length > 1 ? (
              <Button
                label="Delete all now"
                variant="destructiveText"
                className="mt-6 self-center"
                onPress={() => purgeAllItems(items)}
              />
            ) : null
          }
          ListHeaderComponent={
            <Text variant="secondary" className="px-9 pb-4 pt-1 text-center">
              {EXPLANATION}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
