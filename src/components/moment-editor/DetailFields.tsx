import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { MomentForm } from '@/domain/moment-form';
import { CategoryPickerRow } from '../categories/CategoryPickerRow';
import { WhoWasThereRow } from '../family/WhoWasThereRow';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { PlaceField } from './PlaceField';

export function DetailFields({
  onPlaceFocusChange,
}: {
  onPlaceFocusChange: (isFocused: boolean) => void;
}): ReactNode {
  const { field: category } = useController<MomentForm, 'categoryId'>({
    name: 'categoryId',
  });
  const { field: privacy } = useController<MomentForm, 'isPrivate'>({
    name: 'isPrivate',
  });
  return (
    <ListGroup footer="Private moments stay out of slideshows, books and your phone’s search.">
      <PlaceField onFocusChange={onPlaceFocusChange} />
      <CategoryPickerRow
        categoryId={category.value}
        onChange={category.onChange}
      />
      <WhoWasThereRow />
      <SwitchRow
        icon={Lock}
        title="Private"
        isOn={privacy.value}
        onChange={privacy.onChange}
      />
    </ListGroup>
  );
}
