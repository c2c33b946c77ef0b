import { xor } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { MomentForm } from '@/domain/moment-form';
import { useFamily } from '@/hooks/family/use-family';
import { useNewPeople, type NewPeople } from '@/hooks/moments/use-new-people';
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
  const newPeopleField = useNewPeople();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={UsersRound}
        title="Who was there"
        onPress={() => setIsOpen(true)}
        trailing={
          <View className="flex-row items-center gap-1">
            <AvatarStack
              personIds={field.value}
              unsavedPeople={newPeopleField.newPeople}
            />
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
          {...newPeopleField}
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
  newPeople,
  addPerson,
}: NewPeople & {
  personIds: string[];
  onChange: (personIds: string[]) => void;
  onDone: () => void;
}): ReactNode {
  const family = useFamily();
  if (!family) return <Skeleton className="h-64" />;
  return (
    <PersonPicker
      // Starting afresh clears the search, and lists the new person near the top.
      key={newPeople.length}
      family={family}
      unsavedPeople={newPeople}
      role="checkbox"
      selectedIds={personIds}
      onSelect={({ id }) => onChange(xor(personIds, [id]))}
      action={<Button label="Done" size="compact" onPress={onDone} />}
      hint="Type a name to add someone new, whether family or a friend."
      renderLastRow={name => (
        <ListRow
          icon={UserRoundPlus}
          tone="action"
          title={`Add “${name}”`}
          onPress={() => addPerson(name)}
        />
      )}
    />
  );
}
