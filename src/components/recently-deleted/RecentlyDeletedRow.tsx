import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { formatNumber } from '@/domain/text';
import { useDeletedItemCount } from '@/hooks/recently-deleted/use-deleted-items';
import { ListRow } from '../ui/ListRow';

export function RecentlyDeletedRow(): ReactNode {
  const navigation = useNavigation();
  const itemCount = useDeletedItemCount();
  return (
    <ListRow
      title="Recently deleted"
      icon={Trash}
      value={itemCount > 0 ? formatNumber(itemCount) : undefined}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
