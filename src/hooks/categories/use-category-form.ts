import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import type { Category } from '@/domain/category';
import { getUserMessage } from '@/domain/errors';
import {
  categoryFormSchema,
  createCategory,
  suggestCategoryColor,
  updateCategory,
  type CategoryForm,
} from '@/lib/categories/manage-categories';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface CategoryEditor {
  control: Control<CategoryForm>;
  submitForm: () => void;
  isSaving: boolean;
}

export interface CategoryFormOptions {
  /** Null for a new category. */
  category: Category | null;
  /** The story's categories, whose colors a new one avoids. */
  categories?: Category[];
  onSaved: (categoryId: string) => void;
}

export function useCategoryForm({
  category,
  categories = [],
  onSaved,
}: CategoryFormOptions): CategoryEditor {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: category ?? {
      name: '',
      color: suggestCategoryColor(categories),
    },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async (form: CategoryForm) => {
      if (!category) return createCategory(services, storyId, form);
      await updateCategory(services, category, form);
      return category.id;
    },
    onSuccess: onSaved,
    onError: error => setError('name', { message: getUserMessage(error) }),
  });
  return {
    control,
    submitForm: () => void handleSubmit(form => mutate(form))(),
    isSaving: isPending,
  };
}
