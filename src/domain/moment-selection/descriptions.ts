import { formatNumber, joinDetails } from '../text';
import type { RunScope } from './scope';
import type { MomentSelection, SelectionSummary } from './selection';

/** For a scope to which `getScopeName` gives no name. */
export function describeScope(scope: RunScope): string | undefined {
  switch (scope.kind) {
    case 'all':
      return 'The whole story';
    case 'moments':
      return scope.momentIds.length > 0 ? 'Chosen moments' : 'None chosen yet';
    case 'allExcept':
      return `All but ${formatNumber(scope.momentIds.length)}`;
    case 'category':
    case 'person':
    case 'decade':
    case 'dateRange':
    case 'fromMoment':
      return undefined;
  }
}

export function describeFilters({
  requiresPhoto,
  includesPrivate,
}: MomentSelection): string | undefined {
  const details = [
    ...(requiresPhoto ? ['Only with photos'] : []),
    ...(includesPrivate ? ['Private included this time'] : []),
  ];
  return details.length > 0 ? joinDetails(details) : undefined;
}

/** Says what to do when `momentCount` is 0. */
export function describeEmptySelection({
  privateMomentCount,
}: SelectionSummary): string {
  return privateMomentCount > 0
    ? 'Every moment here is Private. Include them, or choose others.'
    : 'There are no moments here yet. Choose something else.';
}
