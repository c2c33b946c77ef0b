import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Phrase } from '@/domain/search/phrases';
import { useResultPage } from '@/hooks/search/use-result-page';
import { useMomentResults } from '@/hooks/search/use-search';
import { Skeleton } from '../ui/Skeleton';
import { MomentResultRow } from './MomentResultRow';
import { ResultSection } from './ResultSection';

interface MomentResultsProps {
  title: string;
  icon?: LucideIcon;
  query: string;
  /** A snippet starts at `passageIndex`, or else near the first of `phrases`. */
  results: { momentId: string; passageIndex?: number }[];
  pageSize: number;
  /** The words to highlight. */
  phrases: Phrase[];
}

export function MomentResults({
  title,
  icon,
  query,
  results,
  pageSize,
  phrases,
}: MomentResultsProps): ReactNode {
  const { shownResults, showMore } = useResultPage(query, results, pageSize);
  const moments = useMomentResults(
    shownResults.map(({ momentId }) => momentId),
  );
  if (!moments) return <Skeleton className="h-28" />;

  return (
    <ResultSection title={title} icon={icon} onShowMore={showMore}>
      {moments.map(moment => (
        <MomentResultRow
          key={moment.id}
          moment={moment}
          phrases={phrases}
          passageIndex={
            shownResults.find(({ momentId }) => momentId === moment.id)
              ?.passageIndex
          }
        />
      ))}
    </ResultSection>
  );
}
