import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { setPersonChoice, type PersonChoice } from '@/domain/relatives/choices';
import type { PlannedPerson } from '@/domain/relatives/plan-people';
import { useFamily } from '@/hooks/family/use-family';
import type { ReceiveReview } from '@/hooks/relatives/use-receive-review';
import { PersonPicker } from '../family/PersonPicker';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface PersonChoiceSheetProps {
  review: ReceiveReview;
  planned: PlannedPerson;
  isOpen: boolean;
  onClose: () => void;
}

export function PersonChoiceSheet({
  review: { choices, forbiddenPair, setChoices },
  planned: { fileNode, storyNode, outcome },
  isOpen,
  onClose,
}: PersonChoiceSheetProps): ReactNode {
  const family = useFamily();
  const filePersonId = fileNode.person.id;

  function choosePerson(choice: PersonChoice): void {
    onClose();
    setChoices(setPersonChoice(choices, filePersonId, choice));
  }

  return (
    <Sheet
      title={`Who is ${fileNode.person.name}?`}
      isOpen={isOpen}
      onClose={onClose}
    >
      <ListGroup>
        <ChoiceRow
          icon={UserPlus}
          title="Someone new"
          isSelected={outcome === 'added' || outcome === 'overLimit'}
          onPress={() => choosePerson('added')}
        />
        <ChoiceRow
          icon={UserX}
          title="Leave them out"
          isSelected={outcome === 'leftOut' || outcome === 'removed'}
          onPress={() => choosePerson('leftOut')}
        />
      </ListGroup>
      <Text role="heading" variant="label" className="px-4">
        Or someone already in the story
      </Text>
      {family && (
        <PersonPicker
          family={family}
          role="radio"
          selectedIds={storyNode ? [storyNode.person.id] : []}
          excludedId={
            forbiddenPair?.fileNode.person.id === filePersonId
              ? forbiddenPair.storyNode.person.id
              : undefined
          }
          onSelect={({ id }) => choosePerson({ storyPersonId: id })}
        />
      )}
    </Sheet>
  );
}
