import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useSetting } from '@/hooks/use-setting';
import { IS_SYSTEM_INDEX_ENABLED } from '@/lib/search/system-index';
import { ListRow } from '../ui/ListRow';

export const SYSTEM_SEARCH_TITLE = 'Phone search and assistant';

export function SystemSearchRow(): ReactNode {
  const navigation = useNavigation();
  const isEnabled = useSetting(IS_SYSTEM_INDEX_ENABLED);
  const stateLabel = isEnabled ? 'On' : 'Off';
  return (
    <ListRow
      title={SYSTEM_SEARCH_TITLE}
      icon={Mic}
      value={isEnabled === undefined ? undefined : stateLabel}
      onPress={() => navigation.navigate('SystemSearch')}
    />
  );
}
