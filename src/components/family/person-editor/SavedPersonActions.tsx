import { upperFirst } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { formatBloodKinship } from '@/domain/family/kinship-terms';
import { createParentLink, createPartnerLink } from '@/domain/family/placement';
import type { FamilyNode, RelationLink } from '@/domain/family/graph';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import {
  useDeletePerson,
  useUnlinkRelative,
  useUnmarkAsSelf,
} from '@/hooks/family/use-person-actions';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { PersonAvatar } from '../PersonAvatar';

interface SavedPersonActionsProps {
  family: FamilyDetails;
  node: FamilyNode;
  onDeleted: () => void;
}

/** These actions take effect at once, without Save. */
export function SavedPersonActions({
  family,
  node,
  onDeleted,
}: SavedPersonActionsProps): ReactNode {
  const unlinkRelative = useUnlinkRelative(node.person);
  const deletePerson = useDeletePerson(node.person, onDeleted);
  const unmarkAsSelf = useUnmarkAsSelf(node.person);
  const links = listLinks(node);
  return (
    <>
      {links.length > 0 && (
        <ListGroup
          title="Linked to"
          footer="Brothers and sisters are linked through their parents."
        >
          {links.map(({ relative, term, link }) => (
            <ListRow
              key={`${term} ${relative.id}`}
              title={relative.name}
              subtitle={upperFirst(term)}
              leading={
                <PersonAvatar
                  person={relative}
                  portrait={family.portraits[relative.id]}
                  size={40}
                />
              }
              trailing={
                <Button
                  label="Unlink"
                  accessibilityLabel={`Unlink ${relative.name}`}
                  variant="text"
                  size="compact"
                  className="-mr-3 px-3"
                  onPress={() => unlinkRelative({ relative, link })}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {node.person.isSelf && (
        <Button
          label="This isn’t me"
          variant="text"
          size="compact"
          onPress={unmarkAsSelf}
        />
      )}
      <Button
        label="Delete this person"
        icon={Trash}
        variant="destructiveText"
        size="compact"
        onPress={deletePerson}
      />
    </>
  );
}

function listLinks(
  node: FamilyNode,
): { relative: Person; term: string; link: RelationLink }[] {
  const { id } = node.person;
  return [
    ...node.parents.map(({ person }) => ({
      relative: person,
      term: formatBloodKinship(
        { upCount: 1, downCount: 0, isHalf: false },
        person.gender,
      ),
      link: createParentLink(person.id, id),
    })),
    ...node.partners.map(({ person }) => ({
      relative: person,
      term: 'partner',
      link: createPartnerLink(id, person.id),
    })),
    ...node.children.map(({ person }) => ({
      relative: person,
      term: formatBloodKinship(
        { upCount: 0, downCount: 1, isHalf: false },
        person.gender,
      ),
      link: createParentLink(id, person.id),
    })),
  ];
}
