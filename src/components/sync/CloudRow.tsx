import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { useSyncSummary } from '@/hooks/sync/use-sync-summary';
import { ListRow } from '../ui/ListRow';

export function CloudRow(): ReactNode {
  const navigation = useNavigation();
  const { title } = useSyncSummary();
  return (
    <ListRow
      title="Your cloud"
      subtitle={title}
      icon={Cloud}
      onPress={() => navigation.navigate('Cloud')}
    />
  );
}
