import { xor } from 'es-toolkit';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import {
  listPartnersAndCoParents,
  type FamilyNode,
} from '@/domain/family/graph';
import { PLACEHOLDER_NAME } from '@/domain/family/person-input';
import { getShortName } from '@/domain/family/person-text';
import { findPlaceholderParent } from '@/domain/family/add-links';
import {
  listShareableParents,
  type Placement,
} from '@/domain/family/placement';
import {
  findOnlyKnownParent,
  listPossibleChildren,
} from '@/domain/family/placement-choices';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { Callout } from '../../ui/Callout';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/SwitchRow';
import { PersonAvatar } from '../PersonAvatar';
import { QualifierField } from './QualifierField';

interface QuestionProps<Kind = Placement['kind']> {
  family: FamilyDetails;
  anchor: FamilyNode;
  /** Set when the relative is already in the tree. */
  relative: FamilyNode | undefined;
  placement: Extract<Placement, { kind: Kind }>;
  onChange: (placement: Placement) => void;
}

/** Asks what the placement alone leaves open. */
export function PlacementQuestions({
  placement,
  ...props
}: QuestionProps): ReactNode {
  switch (placement.kind) {
    case 'parent':
      return <ParentQuestions {...props} placement={placement} />;
    case 'sibling':
      return <SharedParentsQuestion {...props} placement={placement} />;
    case 'child':
      return <OtherParentQuestion {...props} placement={placement} />;
    case 'partner':
      return <ChildrenQuestion {...props} placement={placement} />;
  }
}

function ParentQuestions(props: QuestionProps<'parent'>): ReactNode {
  const { anchor, placement, onChange } = props;
  const otherParent = findOnlyKnownParent(anchor)?.person;
  const { partnerId, partnerQualifier = null } = placement;
  return (
    <>
      {findPlaceholderParent(anchor) && (
        <Callout
          icon={Info}
          message={`They will take the place of “${PLACEHOLDER_NAME}” in the tree.`}
        />
      )}
      {otherParent && (
        <ListGroup>
          <SwitchRow
            icon={Heart}
            title={`${getShortName(otherParent)}’s partner`}
            isOn={partnerId !== undefined}
            onChange={isOn =>
              onChange({
                ...placement,
                partnerId: isOn ? otherParent.id : undefined,
              })
            }
          />
          {partnerId !== undefined && (
            <QualifierField
              kind="partner"
              value={partnerQualifier}
              onChange={value =>
                onChange({ ...placement, partnerQualifier: value })
              }
            />
          )}
        </ListGroup>
      )}
      <ChildrenQuestion {...props} />
    </>
  );
}

/** Nobody is selected at first: the tree cannot tell a full sibling from a half-sibling. */
function ChildrenQuestion({
  family,
  anchor,
  relative,
  placement,
  onChange,
}: QuestionProps<'parent' | 'partner'>): ReactNode {
  const children = listPossibleChildren(anchor, placement.kind, relative);
  const { childIds } = placement;
  if (children.length === 0) return null;
  return (
    <ListGroup title="Also the parent of">
      <PersonChoices
        family={family}
        role="checkbox"
        nodes={children}
        selectedIds={childIds ?? []}
        onPress={id =>
          onChange({ ...placement, childIds: xor(childIds ?? [], [id]) })
        }
      />
      <ChoiceRow
        role="checkbox"
        icon={UserRoundX}
        title={children.length === 1 ? 'No, not their parent' : 'None of these'}
        isSelected={childIds?.length === 0}
        onPress={() => onChange({ ...placement, childIds: [] })}
      />
    </ListGroup>
  );
}

function SharedParentsQuestion({
  family,
  anchor,
  relative,
  placement,
  onChange,
}: QuestionProps<'sibling'>): ReactNode {
  const parents = listShareableParents(anchor, relative);
  const { sharedParentIds = parents.map(({ person }) => person.id) } =
    placement;
  if (parents.length === 0) {
    return (
      <Callout
        icon={Info}
        message={`Until you add a parent, the two will be joined by an “${PLACEHOLDER_NAME}”.`}
      />
    );
  }
  if (parents.length === 1) return null;
  return (
    <ListGroup
      title="Which parents do they share?"
      footer="For a half-brother or half-sister, tick just one."
    >
      <PersonChoices
        family={family}
        role="checkbox"
        nodes={parents}
        selectedIds={sharedParentIds}
        onPress={id =>
          onChange({
            ...placement,
            sharedParentIds: xor(sharedParentIds, [id]),
          })
        }
      />
    </ListGroup>
  );
}

function OtherParentQuestion({
  family,
  anchor,
  placement,
  onChange,
}: QuestionProps<'child'>): ReactNode {
  const partners = listPartnersAndCoParents(anchor);
  const { otherParentId } = placement;
  if (partners.length === 0) return null;
  return (
    <ListGroup title="Who is the other parent?">
      <PersonChoices
        family={family}
        role="radio"
        nodes={partners}
        selectedIds={otherParentId ? [otherParentId] : []}
        onPress={id => onChange({ ...placement, otherParentId: id })}
      />
      <ChoiceRow
        icon={CircleHelp}
        title="Someone else, or not known"
        isSelected={otherParentId === null}
        onPress={() => onChange({ ...placement, otherParentId: null })}
      />
    </ListGroup>
  );
}

function PersonChoices(props: {
  family: FamilyDetails;
  role: 'radio' | 'checkbox';
  nodes: FamilyNode[];
  selectedIds: string[];
  onPress: (personId: string) => void;
}): ReactNode {
  const { family, role, nodes, selectedIds, onPress } = props;
  return nodes.map(({ person }) => (
    <ChoiceRow
      key={person.id}
      role={role}
      title={person.name}
      leading={
        <PersonAvatar
          person={person}
          portrait={family.portraits[person.id]}
          size={30}
        />
      }
      isSelected={selectedIds.includes(person.id)}
      onPress={() => onPress(person.id)}
    />
  ));
}
