import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CategoryList } from '@/components/categories/CategoryList';
import { NewCategorySheet } from '@/components/categories/CategorySheets';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCategories } from '@/hooks/categories/use-categories';

export function CategoriesScreen(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen>
      <StackHeader title="Categories" />
      <View className="flex-1">
        <CategoriesContent />
      </View>
      <ScreenFooter>
        <Button
          label="New category"
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      </ScreenFooter>
      <NewCategorySheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

function CategoriesContent(): ReactNode {
  const categories = useCategories();
  if (!categories) return <Skeleton className="mx-5 mt-1 h-64" />;
  if (categories.length > 0) {
    return <CategoryList storedCategories={categories} />;
  }
  return (
    <ScreenBody>
      <EmptyState
        icon={Bookmark}
        title="No categories yet"
        message="Categories are the chapters of a life, such as Family, Work or Travel."
      />
    </ScreenBody>
  );
}
