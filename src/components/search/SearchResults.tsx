import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { formatCount } from '@/domain/text';
import {
  useKeywordSearch,
  useMeaningSearch,
  usePersonSearch,
  type KeywordResult,
} from '@/hooks/search/use-search';
import { listRelatedIds } from '@/lib/search/meaning-search';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { MeaningUnavailableCallout } from './MeaningUnavailableCallout';
import { MomentResults } from './MomentResults';
import { PersonResults } from './PersonResults';

export function SearchResults({ query }: { query: string }): ReactNode {
  const keywords = useKeywordSearch(query);
  if (!keywords) return <Skeleton className="h-48" />;
  return <ResultSections keywords={keywords} />;
}

function ResultSections({ keywords }: { keywords: KeywordResult }): ReactNode {
  const { query, momentIds } = keywords;
  const people = usePersonSearch(query);
  const meaning = useMeaningSearch(query);
  const relatedIds = listRelatedIds(meaning, momentIds);
  if (!people) return <Skeleton className="h-48" />;

  const hasPeople = people.entries.length > 0;
  const isEmpty = !hasPeople && momentIds.length + relatedIds.length === 0;
  return (
    <>
      {meaning?.isAvailable === false && <MeaningUnavailableCallout />}
      {hasPeople && <PersonResults query={query} people={people} />}
      {momentIds.length > 0 && (
        <MomentResults
          title={formatCount(momentIds.length, 'match', 'matches')}
          query={query}
          momentIds={momentIds}
          highlightsQuery
        />
      )}
      {relatedIds.length > 0 && (
        <MomentResults
          title="Related in meaning"
          icon={Sparkles}
          query={query}
          momentIds={relatedIds}
          highlightsQuery={false}
        />
      )}
      {isEmpty &&
        (meaning ? (
          <EmptyState
            icon={SearchX}
            title="Nothing found"
            message="Check the spelling, or try fewer words. A name, a place or a year works too."
          />
        ) : (
          <Skeleton className="h-48" />
        ))}
    </>
  );
}
