import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { Category } from '@/domain/category';
import { getUserMessage } from '@/domain/errors';
import { useCategories } from '@/hooks/categories/use-categories';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import {
  categoryFormSchema,
  createCategory,
  suggestCategoryColor,
  updateCategory,
  type CategoryForm,
} from '@/lib/categories/manage-categories';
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
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const categories = useCategories() ?? [];

  async function saveCategory(form: CategoryForm): Promise<void> {
    const categoryId = await createCategory(services, storyId, form);
    sheetProps.onClose();
    onCreate?.(categoryId);
  }

  return (
    <Sheet title="New category" {...sheetProps}>
      <CategoryFields
        initialForm={{ name: '', color: suggestCategoryColor(categories) }}
        submitLabel="Add category"
        onSubmit={saveCategory}
      />
    </Sheet>
  );
}

export function EditCategorySheet({
  category,
  ...sheetProps
}: CategorySheetProps & { category: Category }): ReactNode {
  const services = useServices();

  async function saveCategory(form: CategoryForm): Promise<void> {
    await updateCategory(services, category, form);
    sheetProps.onClose();
  }

  return (
    <Sheet title="Edit category" {...sheetProps}>
      <CategoryFields
        key={category.id}
        initialForm={category}
        submitLabel="Save"
        onSubmit={saveCategory}
      />
    </Sheet>
  );
}

function CategoryFields({
  initialForm,
  submitLabel,
  onSubmit,
}: {
  initialForm: CategoryForm;
  submitLabel: string;
  onSubmit: (form: CategoryForm) => Promise<void>;
}): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: initialForm,
  });
  const color = useController({ control, name: 'color' });
  const { mutate, isPending } = useMutation({
    mutationFn: onSubmit,
    onError: error => setError('name', { message: getUserMessage(error) }),
  });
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
        label={submitLabel}
        isBusy={isPending}
        onPress={() => void handleSubmit(form => mutate(form))()}
      />
    </>
  );
}
