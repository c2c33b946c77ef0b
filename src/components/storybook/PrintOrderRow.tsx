import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { describePrintOrder } from '@/domain/print-order';
import { usePrintOrder } from '@/hooks/storybook/use-storybook-options';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Leads to the cover of the interior that was last shared or saved, when there is one. */
export function PrintOrderRow(): ReactNode {
  const navigation = useNavigation();
  const [order] = usePrintOrder();
  if (!order) return null;
  return (
    <ListGroup>
      <ListRow
        icon={Store}
        title="Make the cover for your shop"
        subtitle={describePrintOrder(order)}
        onPress={() =>
          navigation.navigate('PrintCover', {
            order,
            volumeIndex: 0,
            includesPrivate: false,
          })
        }
      />
    </ListGroup>
  );
}
