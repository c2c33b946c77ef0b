import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import {
  MIN_CLOSE_SIMILARITY,
  type RelatedMoment,
} from '@/domain/search/similarity';
import { RELATED_PAGE_SIZE } from '@/lib/search/search-results';
import { Callout } from '../ui/Callout';
import { MomentResults } from './MomentResults';

interface RelatedResultsProps {
  query: string;
  related: RelatedMoment[];
  /** True when people or keyword matches are listed above. */
  hasMatches: boolean;
}

export function RelatedResults({
  query,
  related,
  hasMatches,
}: RelatedResultsProps): ReactNode {
  const [closest] = related;
  if (!closest) return null;
  const isClose = closest.similarity >= MIN_CLOSE_SIMILARITY;
  return (
    <>
      {!isClose && !hasMatches && (
        <Callout
          icon={SearchX}
          title="Nothing comes close"
          message="These are the nearest, in case one helps."
        />
      )}
      <MomentResults
        title="Related in meaning"
        icon={Sparkles}
        query={query}
        results={related}
        pageSize={RELATED_PAGE_SIZE}
        phrases={[]}
      />
    </>
  );
}
