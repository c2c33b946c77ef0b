import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import { confirmAction } from '@/stores/confirmation-store';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

const PRIVATE_QUESTION = {
  title: 'Include Private moments?',
  message:
    'Anyone you show or send this to will see every Private moment in your choice. They’re left out again next time.',
  confirmLabel: 'Include them this time',
  cancelLabel: 'Leave them out',
};

interface SelectionFiltersProps {
  selection: MomentSelection;
  onChange: (selection: MomentSelection) => void;
}

export function SelectionFilters({
  selection,
  onChange,
}: SelectionFiltersProps): ReactNode {
  async function setIncludesPrivate(includesPrivate: boolean): Promise<void> {
    if (includesPrivate && !(await confirmAction(PRIVATE_QUESTION))) return;
    onChange({ ...selection, includesPrivate });
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={Image}
        title="Only moments with photos"
        isOn={selection.requiresPhoto}
        onChange={requiresPhoto => onChange({ ...selection, requiresPhoto })}
      />
      <SwitchRow
        icon={Lock}
        title="Include Private moments"
        subtitle={selection.includesPrivate ? 'This time only' : undefined}
        isOn={selection.includesPrivate}
        onChange={isOn => void setIncludesPrivate(isOn)}
      />
    </ListGroup>
  );
}
