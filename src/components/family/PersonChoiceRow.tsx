import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { PersonAvatar } from './PersonAvatar';
import { PersonPicker } from './PersonPicker';

interface PersonChoiceRowProps {
  family: FamilyDetails;
  title: string;
  sheetTitle: string;
  person: Person | null;
  excludedId: string | undefined;
  onSelect: (person: Person) => void;
}

export function PersonChoiceRow(props: PersonChoiceRowProps): ReactNode {
  const { family, title, sheetTitle, person, excludedId, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        icon={person ? undefined : Link}
        tone={person ? 'default' : 'action'}
        leading={
          person && (
            <PersonAvatar
              person={person}
              portrait={family.portraits[person.id]}
              size={30}
            />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={sheetTitle}
      >
        <PersonPicker
          family={family}
          role="radio"
          selectedIds={person ? [person.id] : []}
          excludedId={excludedId}
          onSelect={selected => {
            setIsOpen(false);
            onSelect(selected);
          }}
        />
      </Sheet>
    </>
  );
}
