import type { ReactNode } from 'react';
import { getSubjectName } from '@/domain/family/subject';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import { listSelfCandidates } from '@/domain/gedcom/plan/match-self';
import type { Person } from '@/domain/person';
import { formatCount } from '@/domain/text';
import { useSetIsOwnLife } from '@/hooks/family/use-person-actions';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { PersonAvatar } from '../family/PersonAvatar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StackHeader } from '../ui/StackHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { toPersonRow } from './import-rows';
import { ImportRowList } from './ImportRowList';

interface SelfStepProps {
  file: GedcomFile;
  /** The story's self, before the import. */
  self: Person | null;
  onSelect: (personId: string) => void;
}

export function SelfStep({ file, self, onSelect }: SelfStepProps): ReactNode {
  const story = useActiveStory();
  const setIsOwnLife = useSetIsOwnLife(story.id);
  const title =
    self || story.isOwnLife
      ? `Which one is ${getSubjectName(story, self) ?? 'you'}?`
      : 'Whose story is this?';
  const rows = listSelfCandidates(file, self).map(person =>
    toPersonRow(person),
  );
  return (
    <>
      <StackHeader title={title} dismissKind="close" />
      <ImportRowList
        header={
          !self && (
            <ListGroup>
              <SwitchRow
                title="This is someone else’s story"
                isOn={!story.isOwnLife}
                onChange={isOn => setIsOwnLife(!isOn)}
              />
            </ListGroup>
          )
        }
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
