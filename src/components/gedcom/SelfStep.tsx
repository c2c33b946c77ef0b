import type { ReactNode } from 'react';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import { formatCount } from '@/domain/text';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { PersonAvatar } from '../family/PersonAvatar';
import { ListRow } from '../ui/ListRow';
import { StackHeader } from '../ui/StackHeader';
import { toPersonRow } from './import-rows';
import { ImportRowList } from './ImportRowList';

interface SelfStepProps {
  file: GedcomFile;
  onSelect: (personId: string) => void;
}

export function SelfStep({ file, onSelect }: SelfStepProps): ReactNode {
  const { isOwnLife } = useActiveStory();
  const rows = file.people
    .filter(({ isPlaceholder }) => !isPlaceholder)
    .map(person => toPersonRow(person));
  return (
    <>
      <StackHeader
        title={isOwnLife ? 'Which one is you?' : 'Whose story is this?'}
        dismissKind="close"
      />
      <ImportRowList
        message={`This file holds ${formatCount(rows.length, 'person', 'people')}. The tree is drawn around the one you choose.`}
        rows={rows}
        renderRow={({ key, person, subtitle }) => (
          <ListRow
            title={person.name}
            subtitle={subtitle}
            leading={<PersonAvatar person={person} size={40} />}
            onPress={() => onSelect(key)}
          />
        )}
      />
    </>
  );
}
