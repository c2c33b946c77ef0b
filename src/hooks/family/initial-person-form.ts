import { v4 as createUuid } from 'uuid';
import { toPersonInput, type Relationship } from '@/domain/family/person-form';
import { createPerson, type PersonInput } from '@/domain/family/person-input';
import {
  createDefaultPlacement,
  suggestPlacement,
} from '@/domain/family/placement-choices';
import type { StackParams } from '@/navigation/routes';
import type { FamilyDetails } from './use-family';

type EditorParams = StackParams['PersonEditor'];

export function createInitialInput(
  params: EditorParams,
  family: FamilyDetails,
  storyId: string,
  accountName: string,
): PersonInput {
  const node =
    params.mode === 'edit'
      ? family.graph.nodesById.get(params.personId)
      : undefined;
  const name = params.mode === 'self' && params.isOwnLife ? accountName : '';
  const person =
    node?.person ??
    createPerson({ id: createUuid(), storyId, name, createdAt: 0 });
  return toPersonInput(person, family.portraits[person.id]);
}

export function createInitialRelationship(
  params: EditorParams,
  family: FamilyDetails,
): Relationship | null {
  if (params.mode !== 'relative') return null;
  const { anchorId, kind, linkedPersonId = null } = params;
  const anchor = family.graph.nodesById.get(anchorId);
  if (!anchor) return null;
  if (kind)
    return {
      anchorId,
      placement: createDefaultPlacement(anchor, kind),
      linkedPersonId,
    };
  const placement = linkedPersonId ? null : suggestPlacement(family, anchor);
  return { anchorId, placement, linkedPersonId };
}
