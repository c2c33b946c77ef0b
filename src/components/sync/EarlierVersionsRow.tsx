import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { formatNumber } from '@/domain/text';
import { useReplacedWordings } from '@/hooks/sync/use-replaced-wordings';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function EarlierVersionsRow({
  ownerId,
  title = 'Earlier versions',
}: {
  ownerId: string;
  title?: string;
}): ReactNode {
  const navigation = useNavigation();
  const wordings = useReplacedWordings(ownerId) ?? [];
  if (wordings.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        title={title}
        icon={History}
        value={formatNumber(wordings.length)}
        onPress={() => navigation.navigate('EarlierVersions', { ownerId })}
      />
    </ListGroup>
  );
}
