import { upperFirst } from 'es-toolkit';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Relationship } from '@/domain/family/person-form';
import { PLACEMENT_KINDS, type PlacementKind } from '@/domain/family/placement';
import { createDefaultPlacement } from '@/domain/family/placement-choices';
import type { FamilyRuleError } from '@/domain/family/validate-relation';
import type { FamilyDetails } from '@/hooks/family/use-family';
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
  relationship: Relationship;
  onChange: (relationship: Relationship) => void;
  error: FamilyRuleError | null;
}

export function PlacementFields({
  family,
  relationship,
  onChange,
  error,
}: PlacementFieldsProps): ReactNode {
  const { anchorId, placement, linkedPersonId } = relationship;
  const anchor = family.graph.nodesById.get(anchorId);
  if (!anchor) return null;
  // No answer to a later question could make this relative valid.
  const isAnchorFull =
    error !== null && !linkedPersonId && error.rule !== 'noSharedParent';
  const noun = placement?.kind ?? 'relative';

  function resetPlacement(id: string, kind: PlacementKind | undefined): void {
    const node = family.graph.nodesById.get(id);
    const next = node && kind ? createDefaultPlacement(node, kind) : null;
    onChange({ ...relationship, anchorId: id, placement: next });
  }

  return (
    <>
      {family.people.length > 1 && (
        <LinkedPersonFields
          family={family}
          relationship={relationship}
          onChange={onChange}
        />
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
          excludedId={linkedPersonId ?? undefined}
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
              onChange({
                ...relationship,
                placement: { ...placement, qualifier },
              })
            }
          />
        )}
      </ListGroup>
      {placement && !isAnchorFull && (
        <PlacementQuestions
          family={family}
          anchor={anchor}
          relative={family.graph.nodesById.get(linkedPersonId ?? '')}
          placement={placement}
          onChange={next => onChange({ ...relationship, placement: next })}
        />
      )}
    </>
  );
}

function LinkedPersonFields({
  family,
  relationship,
  onChange,
}: Omit<PlacementFieldsProps, 'error'>): ReactNode {
  const { anchorId, placement, linkedPersonId } = relationship;
  const linkedPerson =
    family.graph.nodesById.get(linkedPersonId ?? '')?.person ?? null;
  return (
    <ListGroup>
      <PersonChoiceRow
        family={family}
        title={linkedPerson?.name ?? 'Choose someone already in the tree'}
        sheetTitle={`Who is the ${placement?.kind ?? 'relative'}?`}
        person={linkedPerson}
        excludedId={anchorId}
        onSelect={({ id }) => onChange({ ...relationship, linkedPersonId: id })}
      />
      {linkedPerson && (
        <ListRow
          icon={UserRoundPlus}
          title="Add someone new instead"
          tone="action"
          onPress={() => onChange({ ...relationship, linkedPersonId: null })}
        />
      )}
    </ListGroup>
  );
}
