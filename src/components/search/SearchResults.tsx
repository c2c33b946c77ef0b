import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { getDateFilter, listAllPhrases } from '@/domain/search/query';
import { formatCount } from '@/domain/text';
import {
  useKeywordSearch,
  useMeaningSearch,
  usePersonSearch,
  type KeywordResult,
} from '@/hooks/search/use-search';
import { listUnmatchedRelated } from '@/lib/search/meaning-search';
import { MATCH_PAGE_SIZE } from '@/lib/search/search-results';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { DateFilter } from './DateFilter';
import { MeaningUnavailableCallout } from './MeaningUnavailableCallout';
import { MomentResults } from './MomentResults';
import { PersonResults } from './PersonResults';
import { RelatedResults } from './RelatedResults';
import { SpellingSuggestion } from './SpellingSuggestion';

interface SearchResultsProps {
  input: string;
  onChangeInput: (input: string) => void;
}

export function SearchResults({
  input,
  onChangeInput,
}: SearchResultsProps): ReactNode {
  const keywords = useKeywordSearch(input);
  if (!keywords) return <Skeleton className="h-48" />;
  const { query } = keywords;
  const period = getDateFilter(query);
  return (
    <>
      {period && (
        <DateFilter
          period={period}
          onRemove={() => onChangeInput(query.text)}
        />
      )}
      <ResultSections keywords={keywords} onChangeInput={onChangeInput} />
    </>
  );
}

function ResultSections({
  keywords,
  onChangeInput,
}: {
  keywords: KeywordResult;
  onChangeInput: (input: string) => void;
}): ReactNode {
  const { input, query, momentIds } = keywords;
  const people = usePersonSearch(input);
  const meaning = useMeaningSearch(input);
  const related = listUnmatchedRelated(meaning, momentIds);
  if (!people) return <Skeleton className="h-48" />;

  const isMeaningCurrent = meaning?.input === input;
  const hasPeople = people.entries.length > 0;
  const hasMatches = hasPeople || momentIds.length > 0;
  const period = getDateFilter(query);
  // DateFilter already says what an age without a birth date needs.
  const isEmpty =
    !hasMatches && related.length === 0 && period?.intervals.length !== 0;
  return (
    <>
      {meaning?.isAvailable === false && <MeaningUnavailableCallout />}
      {!hasMatches && isMeaningCurrent && (
        <SpellingSuggestion
          keywords={keywords}
          hasRelatedMoments={related.length > 0}
          onSelect={onChangeInput}
        />
      )}
      {hasPeople && <PersonResults query={input} people={people} />}
      {momentIds.length > 0 && (
        <MomentResults
          title={formatCount(momentIds.length, 'match', 'matches')}
          query={input}
          results={momentIds.map(momentId => ({ momentId }))}
          pageSize={MATCH_PAGE_SIZE}
          phrases={listAllPhrases(query)}
        />
      )}
      <RelatedResults query={input} related={related} hasMatches={hasMatches} />
      {isEmpty &&
        (isMeaningCurrent ? (
          <EmptyState
            icon={SearchX}
            title="Nothing found"
            message={
              period
                ? 'Try another date, or tap the date above to search without it.'
                : 'Try fewer words, or other ones. A name, a place or a year works too.'
            }
          />
        ) : (
          <Skeleton className="h-48" />
        ))}
    </>
  );
}
