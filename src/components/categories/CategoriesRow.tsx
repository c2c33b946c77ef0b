import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useCategories } from '@/hooks/categories/use-categories';
import { ListRow } from '../ui/ListRow';

export function CategoriesRow(): ReactNode {
  const navigation = useNavigation();
  const categories = useCategories();
  return (
    <ListRow
      title="Categories"
      icon={Bookmark}
      value={categories?.length.toString()}
      onPress={() => navigation.navigate('Categories')}
    />
  );
}
