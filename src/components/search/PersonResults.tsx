import type { ReactNode } from 'react';
import type { Person } from '@/domain/person';
import { useOpenPerson } from '@/hooks/family/use-open-person';
import { useResultPage } from '@/hooks/search/use-result-page';
import { StoredPersonAvatar } from '../family/StoredPersonAvatar';
import { ListRow } from '../ui/ListRow';
import { ResultSection } from './ResultSection';

/** Few enough that the moments below stay in view. */
const PERSON_PAGE_SIZE = 3;

interface PersonResultsProps {
  query: string;
  people: Person[];
}

export function PersonResults({
  query,
  people,
}: PersonResultsProps): ReactNode {
  const openPerson = useOpenPerson();
  const page = useResultPage(query, people, PERSON_PAGE_SIZE);
  return (
    <ResultSection title="People" onShowMore={page.showMore}>
      {page.shownResults.map(person => (
        <ListRow
          key={person.id}
          title={person.name}
          subtitle={person.listLabel ?? undefined}
          leading={<StoredPersonAvatar person={person} size={40} />}
          onPress={() => openPerson(person.id)}
        />
      ))}
    </ResultSection>
  );
}
