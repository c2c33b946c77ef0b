import { upperFirst } from 'es-toolkit';
import Link from 'lucide-react-native/icons/link';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PLACEMENT_KINDS, type PlacementKind } from '@/domain/family/placement';
import { createDefaultPlacement } from '@/domain/family/placement-choices';
import type { FamilyRuleError } from '@/domain/family/validate-relation';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import type { PlacementState } from '@/hooks/family/use-person-editor';
import { FieldError } from '../../ui/FieldError';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { PersonAvatar } from '../PersonAvatar';
import { PersonPicker } from '../PersonPicker';
import { PlacementQuestions } from './PlacementQuestions';

const KIND_OPTIONS = PLACEMENT_KINDS.map(value => ({
  value,
  label: upperFirst(value),
}));

interface PlacementFieldsProps {
  family: FamilyDetails;
  state: PlacementState;
  onChange: (state: PlacementState) => void;
  error: FamilyRuleError | null;
}

export function PlacementFields({
  family,
  state,
  onChange,
  error,
}: PlacementFieldsProps): ReactNode {
  const { placement, linkedPerson } = state;
  const anchor = family.graph.nodesById.get(placement.anchorId);
  if (!anchor) return null;
  // No answer to a later question could make room for this relative.
  const isAnchorFull =
    error !== null && !linkedPerson && error.rule !== 'noSharedParent';

  function resetPlacement(anchorId: string, kind: PlacementKind): void {
    const node = family.graph.nodesById.get(anchorId);
    if (node)
      onChange({ ...state, placement: createDefaultPlacement(node, kind) });
  }

  return (
    <>
      <ListGroup title="Place in the tree">
        <View className="p-3">
          <SegmentedControl
            label="Place in the tree"
            options={KIND_OPTIONS}
            value={placement.kind}
            onChange={kind => resetPlacement(placement.anchorId, kind)}
          />
        </View>
        <PersonChoiceRow
          family={family}
          title={`${upperFirst(placement.kind)} of ${anchor.person.name}`}
          sheetTitle={`Whose ${placement.kind}?`}
          person={anchor.person}
          excludedId={linkedPerson?.id}
          onSelect={({ id }) => resetPlacement(id, placement.kind)}
        />
        {error && (
          <View className="px-4 pb-3">
            <FieldError message={error.userMessage} />
          </View>
        )}
      </ListGroup>
      {family.people.length > 1 && !isAnchorFull && (
        <LinkedPersonFields family={family} state={state} onChange={onChange} />
      )}
      {!isAnchorFull && (
        <PlacementQuestions
          family={family}
          anchor={anchor}
          relative={family.graph.nodesById.get(linkedPerson?.id ?? '')}
          placement={placement}
          onChange={next => onChange({ ...state, placement: next })}
        />
      )}
    </>
  );
}

function LinkedPersonFields({
  family,
  state,
  onChange,
}: Omit<PlacementFieldsProps, 'error'>): ReactNode {
  const { placement, linkedPerson } = state;
  return (
    <ListGroup title={linkedPerson ? `The ${placement.kind}` : undefined}>
      <PersonChoiceRow
        family={family}
        title={linkedPerson?.name ?? 'Choose someone already in the tree'}
        sheetTitle={`Who is the ${placement.kind}?`}
        person={linkedPerson}
        excludedId={placement.anchorId}
        onSelect={person => onChange({ ...state, linkedPerson: person })}
      />
      {linkedPerson && (
        <ListRow
          icon={UserRoundPlus}
          title="Add someone new instead"
          tone="action"
          onPress={() => onChange({ ...state, linkedPerson: null })}
        />
      )}
    </ListGroup>
  );
}

interface PersonChoiceRowProps {
  family: FamilyDetails;
  title: string;
  sheetTitle: string;
  person: Person | null;
  excludedId: string | undefined;
  onSelect: (person: Person) => void;
}

function PersonChoiceRow(props: PersonChoiceRowProps): ReactNode {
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
