import type { ReactNode } from 'react';
import type { RunScope, Scope } from '@/domain/moment-selection/scope';
import { useFamily } from '@/hooks/family/use-family';
import { PersonPicker } from '../family/PersonPicker';
import { Skeleton } from '../ui/Skeleton';

interface PersonScopePickerProps {
  scope: RunScope;
  onSelect: (scope: Scope) => void;
}

export function PersonScopePicker({
  scope,
  onSelect,
}: PersonScopePickerProps): ReactNode {
  const family = useFamily();
  if (!family) return <Skeleton className="h-72" />;
  return (
    <PersonPicker
      family={family}
      role="radio"
      selectedIds={scope.kind === 'person' ? [scope.personId] : []}
      hint="You’ll get the moments that list them under “Who was there”."
      onSelect={({ id }) => onSelect({ kind: 'person', personId: id })}
    />
  );
}
