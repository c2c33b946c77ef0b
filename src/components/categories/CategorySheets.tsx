import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Category } from '@/domain/category';
import { useCategories } from '@/hooks/categories/use-categories';
import {
  useCategoryForm,
  type CategoryFormOptions,
} from '@/hooks/categories/use-category-form';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { CategoryColorPicker } from './CategoryColorPicker';

interface CategorySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NewCategorySheet({
  onCreate,
  ...sheetProps
}: CategorySheetProps & {
  onCreate?: (categoryId: string) => void;
}): ReactNode {
  const categories = useCategories();
  return (
    <Sheet title="New category" {...sheetProps}>
      <CategoryFields
        category={null}
        categories={categories}
        onSaved={categoryId => {
          sheetProps.onClose();
          onCreate?.(categoryId);
        }}
      />
    </Sheet>
  );
}

export function EditCategorySheet({
  category,
  ...sheetProps
}: CategorySheetProps & { category: Category }): ReactNode {
  return (
    <Sheet title="Edit category" {...sheetProps}>
      <CategoryFields
        key={category.id}
        category={category}
        onSaved={sheetProps.onClose}
      />
    </Sheet>
  );
}

function CategoryFields(options: CategoryFormOptions): ReactNode {
  const { control, submitForm, isSaving } = useCategoryForm(options);
  const color = useController({ control, name: 'color' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name of the category"
        placeholder="For example, School days"
        returnKeyType="done"
      />
      <CategoryColorPicker
        value={color.field.value}
        onChange={color.field.onChange}
      />
      <Button
        label={options.category ? 'Save' : 'Add category'}
        isBusy={isSaving}
        onPress={submitForm}
      />
    </>
  );
}
