import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { MomentForm } from '@/domain/moment-form';
import { MAX_PLACE_LABEL_LENGTH } from '@/domain/place';
import { IconTile } from '../ui/IconTile';
import { ListRowLayout } from '../ui/ListRow';
import { TextInput } from '../ui/TextInput';

export function PlaceField(): ReactNode {
  const { field } = useController<MomentForm, 'place'>({ name: 'place' });
  return (
    <ListRowLayout leading={<IconTile icon={MapPin} />}>
      <TextInput
        label="Place"
        placeholder="Where was it?"
        maxLength={MAX_PLACE_LABEL_LENGTH}
        value={field.value?.label ?? ''}
        onChangeText={label =>
          field.onChange(
            label ? { label, lat: null, lng: null, source: 'typed' } : null,
          )
        }
        className="min-h-[52px] flex-1"
      />
    </ListRowLayout>
  );
}
