import { upperFirst } from 'es-toolkit';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PLACEMENT_KINDS, type PlacementKind } from '@/domain/family/placement';
import { createDefaultPlacement } from '@/domain/family/placement-choices';
import type { FamilyRuleError } from '@/domain/family/validate-relation';
import type { FamilyDetails } from '@/hooks/family/use-family';
import type { PlacementState } from '@/hooks/family/use-person-editor';
import { FieldError } from '../../ui/FieldError';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PersonChoiceRow } from '../PersonChoiceRow';
import { PlacementQuestions } from './PlacementQuestions';
import { QualifierField } from './QualifierField';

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
  const { anchorId, placement, linkedPerson } = state;
  const anchor = family.graph.nodesById.get(anchorId);
  if (!anchor) return null;
  // No answer to a later question could make this relative valid.
  const isAnchorFull =
    error !== null && !linkedPerson && error.rule !== 'noSharedParent';
  const noun = placement?.kind ?? 'relative';

  function resetPlacement(id: string, kind: PlacementKind | undefined): void {
    const node = family.graph.nodesById.get(id);
    const next = node && kind ? createDefaultPlacement(node, kind) : null;
    onChange({ ...state, anchorId: id, placement: next });
  }

  return (
    <>
      {family.people.length > 1 && (
        <LinkedPersonFields family={family} state={state} onChange={onChange} />
      )}
      <ListGroup title="Place in the tree">
        <View className="p-3">
          <SegmentedControl<PlacementKind | undefined>
            label="Place in the tree"
            options={KIND_OPTIONS}
            value={placement?.kind}
            onChange={kind => resetPlacement(anchorId, kind)}
          />
        </View>
        <PersonChoiceRow
          family={family}
          title={`${upperFirst(noun)} of ${anchor.person.name}`}
          sheetTitle={`Whose ${noun}?`}
          person={anchor.person}
          excludedId={linkedPerson?.id}
          onSelect={({ id }) => resetPlacement(id, placement?.kind)}
        />
        {error && (
          <View className="px-4 pb-3">
            <FieldError message={error.userMessage} />
          </View>
        )}
        {placement && !isAnchorFull && (
          <QualifierField
            kind={placement.kind}
            value={placement.qualifier ?? null}
            onChange={qualifier =>
              onChange({ ...state, placement: { ...placement, qualifier } })
            }
          />
        )}
      </ListGroup>
      {placement && !isAnchorFull && (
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
  const { anchorId, placement, linkedPerson } = state;
  return (
    <ListGroup>
      <PersonChoiceRow
        family={family}
        title={linkedPerson?.name ?? 'Choose someone already in the tree'}
        sheetTitle={`Who is the ${placement?.kind ?? 'relative'}?`}
        person={linkedPerson}
        excludedId={anchorId}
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
