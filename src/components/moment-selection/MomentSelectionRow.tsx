import { isEqual } from 'es-toolkit';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { NO_MOMENTS } from '@/domain/moment-selection/id-scope';
import type { Scope } from '@/domain/moment-selection/scope';
import {
  describeFilters,
  describeScope,
} from '@/domain/moment-selection/descriptions';
import {
  replaceScope,
  type MomentSelection,
} from '@/domain/moment-selection/selection';
import { useOpenChecklist } from '@/hooks/moment-selection/use-checklist';
import { useScopeName } from '@/hooks/moment-selection/use-selection';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { DateRangeForm } from './DateRangeForm';
import { PersonScopePicker } from './PersonScopePicker';
import { ScopeChoices } from './ScopeChoices';
import { SelectionFilters } from './SelectionFilters';

const PAGE_TITLES = {
  choices: 'Which moments?',
  dates: 'Between two dates',
  person: 'With one person',
};

interface MomentSelectionRowProps {
  /** A verb or a noun, such as "Show". */
  title: string;
  selection: MomentSelection;
  onChange: (selection: MomentSelection) => void;
}

/** A row of a ListGroup that opens the picker. With NO_MOMENTS it opens the checklist directly. */
export function MomentSelectionRow({
  title,
  selection,
  onChange,
}: MomentSelectionRowProps): ReactNode {
  const { scope } = selection;
  const { name } = useScopeName(scope);
  const openChecklist = useOpenChecklist();
  const [isOpen, setIsOpen] = useState(false);
  const [page, setPage] = useState<keyof typeof PAGE_TITLES>('choices');

  function openChoices(): void {
    setPage('choices');
    setIsOpen(true);
  }

  function chooseMoments(): void {
    setIsOpen(false);
    openChecklist({ selection, onDone: onChange });
  }

  function selectScope(selectedScope: Scope): void {
    setIsOpen(false);
    onChange(replaceScope(selection, selectedScope));
  }

  return (
    <>
      <ListRow
        icon={Layers}
        title={title}
        value={name ?? describeScope(scope)}
        subtitle={describeFilters(selection)}
        onPress={isEqual(scope, NO_MOMENTS) ? chooseMoments : openChoices}
      />
      <Sheet
        title={PAGE_TITLES[page]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {page === 'choices' && (
          <>
            <ScopeChoices
              scope={scope}
              onSelect={selectScope}
              onEnterDates={() => setPage('dates')}
              onChoosePerson={() => setPage('person')}
              onChooseMoments={chooseMoments}
            />
            <SelectionFilters selection={selection} onChange={onChange} />
          </>
        )}
        {page === 'dates' && (
          <DateRangeForm
            range={scope.kind === 'dateRange' ? scope : undefined}
            onSubmit={selectScope}
          />
        )}
        {page === 'person' && (
          <PersonScopePicker scope={scope} onSelect={selectScope} />
        )}
      </Sheet>
    </>
  );
}
