import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { formatNumber } from '@/domain/text';
import { useEarlierVersions } from '@/hooks/sync/use-earlier-versions';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function EarlierVersionsRow({
  momentId,
}: {
  momentId: string;
}): ReactNode {
  const navigation = useNavigation();
  const versions = useEarlierVersions(momentId) ?? [];
  if (versions.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        title="Earlier versions"
        icon={History}
        value={formatNumber(versions.length)}
        onPress={() => navigation.navigate('EarlierVersions', { momentId })}
      />
    </ListGroup>
  );
}
