import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useCategories } from '@/hooks/categories/use-categories';
import { CategoryDot } from '../ui/CategoryDot';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { NewCategorySheet } from './CategorySheets';

interface CategoryPickerRowProps {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

/** A ListGroup row that shows the chosen category and opens the list of them. */
export function CategoryPickerRow({
  categoryId,
  onChange,
}: CategoryPickerRowProps): ReactNode {
  const categories = useCategories() ?? [];
  const selected = categories.find(({ id }) => id === categoryId);
  const [isOpen, setIsOpen] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  function selectCategory(id: string | null): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Bookmark}
        title="Category"
        value={selected?.name ?? 'None'}
        valueMarker={selected && <CategoryDot color={selected.color} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Category">
        <ListGroup>
          {categories.map(({ id, name, color }) => (
            <ChoiceRow
              key={id}
              title={name}
              leading={<CategoryDot color={color} />}
              isSelected={id === categoryId}
              onPress={() => selectCategory(id)}
            />
          ))}
          <ChoiceRow
            title="None"
            leading={<CategoryDot />}
            isSelected={!selected}
            onPress={() => selectCategory(null)}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Plus}
            title="New category"
            tone="action"
            onPress={() => {
              setIsOpen(false);
              setIsAdding(true);
            }}
          />
        </ListGroup>
      </Sheet>
      <NewCategorySheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onCreate={onChange}
      />
    </>
  );
}
