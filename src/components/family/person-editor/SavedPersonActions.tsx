import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import type { FamilyNode } from '@/domain/family/graph';
import { getShortName } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import {
  useDeletePerson,
  useSetIsOwnLife,
  useUnmarkAsSelf,
} from '@/hooks/family/use-person-actions';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { LinkedRelatives } from './LinkedRelatives';

interface SavedPersonActionsProps {
  family: FamilyDetails;
  node: FamilyNode;
  /** A merge would leave the form's changes behind. */
  canMerge: boolean;
  onDeleted: () => void;
}

/** These actions take effect at once, without Save. */
export function SavedPersonActions({
  family,
  node,
  canMerge,
  onDeleted,
}: SavedPersonActionsProps): ReactNode {
  const navigation = useNavigation();
  const { person } = node;
  const deletePerson = useDeletePerson(person, onDeleted);
  return (
    <>
      <LinkedRelatives family={family} node={node} />
      {person.isSelf && (
        <SelfActions person={person} isOwnLife={family.subjectName === null} />
      )}
      {canMerge && !person.isPlaceholder && family.people.length > 1 && (
        <ListGroup>
          <ListRow
            icon={Merge}
            title="Merge with someone"
            subtitle="If they’re in the tree twice"
            onPress={() =>
              navigation.navigate('MergePeople', { personId: person.id })
            }
          />
        </ListGroup>
      )}
      <Button
        label={
          person.isPlaceholder ? 'Remove from the tree' : 'Delete this person'
        }
        icon={Trash}
        variant="destructiveText"
        size="compact"
        className="mt-6 self-center"
        onPress={deletePerson}
      />
    </>
  );
}

function SelfActions({
  person,
  isOwnLife,
}: {
  person: Person;
  isOwnLife: boolean;
}): ReactNode {
  const unmarkAsSelf = useUnmarkAsSelf(person, isOwnLife);
  const setIsOwnLife = useSetIsOwnLife(person.storyId);
  const name = getShortName(person);
  return (
    <ListGroup title="Whose story">
      <SwitchRow
        icon={BookUser}
        title="This is someone else’s story"
        subtitle={`Says “${name}” in place of “you”`}
        isOn={!isOwnLife}
        onChange={isOn => setIsOwnLife(!isOn)}
      />
      <ListRow
        icon={UserRoundX}
        title={isOwnLife ? 'This isn’t me' : `This isn’t ${name}’s story`}
        tone="action"
        onPress={unmarkAsSelf}
      />
    </ListGroup>
  );
}
