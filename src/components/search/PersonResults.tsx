import type { ReactNode } from 'react';
import { useOpenPerson } from '@/hooks/family/use-open-person';
import { useResultPage } from '@/hooks/search/use-result-page';
import type { PersonResult } from '@/hooks/search/use-search';
import { PersonRow } from '../family/PersonRow';
import { ResultSection } from './ResultSection';

/** Few enough that the moments below stay in view. */
const PERSON_PAGE_SIZE = 3;

interface PersonResultsProps {
  query: string;
  people: PersonResult;
}

export function PersonResults({
  query,
  people,
}: PersonResultsProps): ReactNode {
  const openPerson = useOpenPerson();
  const page = useResultPage(query, people.entries, PERSON_PAGE_SIZE);
  return (
    <ResultSection title="People" onShowMore={page.showMore}>
      {page.shownResults.map(entry => (
        <PersonRow
          key={entry.person.id}
          entry={entry}
          portraits={people.portraits}
          onOpen={openPerson}
        />
      ))}
    </ResultSection>
  );
}
