import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { ListRow } from '../ui/ListRow';

export function StorybookRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Make a storybook"
      icon={BookOpen}
      onPress={() => navigation.navigate('Storybook')}
    />
  );
}
