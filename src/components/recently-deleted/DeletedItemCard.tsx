import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatRemainingRetention,
  formatStoryDetails,
  type DeletedItem,
  type DeletedItemKind,
} from '@/domain/deleted-item';
import { joinDetails } from '@/domain/text';
import {
  usePurgeItem,
  useRestoreItem,
} from '@/hooks/recently-deleted/use-deleted-items';
import { useServices } from '@/hooks/use-services';
import { PhotoImage } from '../photos/PhotoImage';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const KINDS: Record<DeletedItemKind, { label: string; icon: LucideIcon }> = {
  story: { label: 'Story', icon: BookOpen },
  moment: { label: 'Moment', icon: History },
  person: { label: 'Person', icon: UserRound },
  photo: { label: 'Photo', icon: ImageIcon },
  photoImage: { label: 'Photo', icon: ImageIcon },
  narration: { label: 'Memory', icon: MessageSquareQuote },
};

export function DeletedItemCard({ item }: { item: DeletedItem }): ReactNode {
  const { clock } = useServices();
  const restoreItem = useRestoreItem();
  const purgeItem = usePurgeItem();
  const { label, icon } = KINDS[item.kind];
  const retention = formatRemainingRetention(item, clock.getTime());
  const storyDetails = formatStoryDetails(item, clock.getTime());
  return (
    <Card className="mx-5 mb-3">
      <View className="flex-row items-center gap-3.5 p-3.5">
        {item.photo ? (
          <PhotoImage
            photo={item.photo}
            size="thumbnail"
            isCompact
            className="h-14 w-14 rounded-field"
          />
        ) : (
          <View className="h-14 w-14 items-center justify-center rounded-field bg-secondary">
            <Icon icon={icon} size={24} color="mutedForeground" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="cardTitle" numberOfLines={3}>
            {item.title}
          </Text>
          <Text variant="secondary">{joinDetails([label, retention])}</Text>
          {storyDetails !== null && (
            <Text variant="secondary">{storyDetails}</Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-8 gap-y-3 border-t border-border py-2 pr-3">
        <Button
          label="Delete now"
          accessibilityLabel={`Delete now: ${item.title}`}
          variant="destructiveText"
          size="compact"
          onPress={() => purgeItem(item)}
        />
        <Button
          label="Restore"
          accessibilityLabel={`Restore: ${item.title}`}
          variant="secondary"
          size="compact"
          onPress={() => restoreItem(item)}
        />
      </View>
    </Card>
  );
}
