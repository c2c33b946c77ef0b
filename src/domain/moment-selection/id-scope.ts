import { difference, union, xor } from 'es-toolkit';
import { WHOLE_STORY, type IdScope, type Scope } from './scope';

export const NO_MOMENTS: IdScope = { kind: 'moments', momentIds: [] };
export const ALL_MOMENTS: IdScope = { kind: 'allExcept', momentIds: [] };

export function isInIdScope(scope: IdScope, momentId: string): boolean {
  return scope.momentIds.includes(momentId) === (scope.kind === 'moments');
}

export function toggleMoment(scope: IdScope, momentId: string): IdScope {
  return { ...scope, momentIds: xor(scope.momentIds, [momentId]) };
}

export function deselectMoments(scope: IdScope, momentIds: string[]): IdScope {
  const combine = scope.kind === 'moments' ? difference : union;
  return { ...scope, momentIds: combine(scope.momentIds, momentIds) };
}

/** A scope that excludes nothing is the whole story. */
export function normalizeIdScope(scope: IdScope): Scope {
  return scope.kind === 'allExcept' && scope.momentIds.length === 0
    ? WHOLE_STORY
    : scope;
}
