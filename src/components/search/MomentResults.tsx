import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Phrase } from '@/domain/search/phrases';
import { useResultPage } from '@/hooks/search/use-result-page';
import { useMomentResults } from '@/hooks/search/use-search';
import { RESULT_PAGE_SIZE } from '@/lib/search/search-results';
import { Skeleton } from '../ui/Skeleton';
import { MomentResultRow } from './MomentResultRow';
import { ResultSection } from './ResultSection';

interface MomentResultsProps {
  title: string;
  icon?: LucideIcon;
  query: string;
  momentIds: string[];
  /** The words to highlight. */
  phrases: Phrase[];
}

export function MomentResults({
  title,
  icon,
  query,
  momentIds,
  phrases,
}: MomentResultsProps): ReactNode {
  const page = useResultPage(query, momentIds, RESULT_PAGE_SIZE);
  const moments = useMomentResults(page.shownResults);
  if (!moments) return <Skeleton className="h-28" />;

  return (
    <ResultSection title={title} icon={icon} onShowMore={page.showMore}>
      {moments.map(moment => (
        <MomentResultRow key={moment.id} moment={moment} phrases={phrases} />
      ))}
    </ResultSection>
  );
}
