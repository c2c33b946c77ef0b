import { xor } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { MomentForm } from '@/domain/moment-form';
import { useFamily } from '@/hooks/family/use-family';
import { useAddNamedPerson } from '@/hooks/family/use-person-actions';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { AvatarStack } from './AvatarStack';
import { PersonPicker } from './PersonPicker';

/** The moment editor's row for `personIds`. */
export function WhoWasThereRow(): ReactNode {
  const { field } = useController<MomentForm, 'personIds'>({
    name: 'personIds',
  });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={UsersRound}
        title="Who was there"
        onPress={() => setIsOpen(true)}
        trailing={
          <View className="flex-row items-center gap-1">
            <AvatarStack personIds={field.value} />
            <Icon icon={ChevronRight} size={18} color="mutedForeground" />
          </View>
        }
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Who was there?"
        hasCloseButton={false}
      >
        <WhoWasTherePicker
          personIds={field.value}
          onChange={field.onChange}
          onDone={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}

/** Mounted only while the sheet is open, as it reads the whole family. */
function WhoWasTherePicker({
  personIds,
  onChange,
  onDone,
}: {
  personIds: string[];
  onChange: (personIds: string[]) => void;
  onDone: () => void;
}): ReactNode {
  const family = useFamily();
  const [addedCount, setAddedCount] = useState(0);
  const togglePerson = (personId: string): void =>
    onChange(xor(personIds, [personId]));
  const { addPerson, isAdding } = useAddNamedPerson(personId => {
    togglePerson(personId);
    setAddedCount(count => count + 1);
  });
  if (!family) return <Skeleton className="h-64" />;
  return (
    <PersonPicker
      // Starting afresh clears the search, and lists the new person near the top.
      key={addedCount}
      family={family}
      role="checkbox"
      selectedIds={personIds}
      onSelect={({ id }) => togglePerson(id)}
      action={<Button label="Done" size="compact" onPress={onDone} />}
      hint="Type a name to add someone new, whether family or a friend."
      renderLastRow={name => (
        <ListRow
          icon={UserRoundPlus}
          tone="action"
          title={`Add “${name}”`}
          onPress={isAdding ? undefined : () => addPerson(name)}
        />
      )}
    />
  );
}
