import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import type { Person } from '@/domain/person';
import { useResultPage } from '@/hooks/search/use-result-page';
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
  const navigation = useNavigation();
  const page = useResultPage(query, people, PERSON_PAGE_SIZE);
  return (
    <ResultSection title="People" onShowMore={page.showMore}>
      {page.shownResults.map(person => (
        <ListRow
          key={person.id}
          title={person.name}
          subtitle={person.listLabel ?? undefined}
          icon={User}
          onPress={() => navigation.navigate('Tabs', { screen: 'Family' })}
        />
      ))}
    </ResultSection>
  );
}
