import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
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
  review: { choices, forbiddenPair, updateChoices },
  planned: { fileNode, storyNode, outcome },
  isOpen,
  onClose,
}: PersonChoiceSheetProps): ReactNode {
  const family = useFamily();
  const filePersonId = fileNode.person.id;
  const otherAnswers = choices.answers.filter(
    answer => answer.filePersonId !== filePersonId,
  );

  function chooseOutcome(chosenOutcome: 'added' | 'leftOut'): void {
    onClose();
    updateChoices({
      people: new Map(choices.people).set(filePersonId, chosenOutcome),
      answers: otherAnswers,
    });
  }

  function choosePerson(storyPersonId: string): void {
    const people = new Map(choices.people);
    people.delete(filePersonId);
    onClose();
    updateChoices({
      people,
      answers: [...otherAnswers, { filePersonId, storyPersonId, isSame: true }],
    });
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
          onPress={() => chooseOutcome('added')}
        />
        <ChoiceRow
          icon={UserX}
          title="Leave them out"
          isSelected={outcome === 'leftOut' || outcome === 'removed'}
          onPress={() => chooseOutcome('leftOut')}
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
          onSelect={({ id }) => choosePerson(id)}
        />
      )}
    </Sheet>
  );
}
