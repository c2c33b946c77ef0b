import type { ReactNode } from 'react';
import { describeEmptySelection } from '@/domain/moment-selection/descriptions';
import type {
  MomentSelection,
  SelectionSummary,
} from '@/domain/moment-selection/selection';
import type { PlanSettings } from '@/domain/present/plan/slide-plan';
import { formatRunningTime } from '@/domain/present/running-time';
import { formatCount, joinDetails } from '@/domain/text';
import { useRunningTimeMs } from '@/hooks/present/use-running-time';
import { FooterSummary } from '../../ui/FooterSummary';

interface SelectionSummaryTextProps {
  selection: MomentSelection;
  summary: SelectionSummary;
  settings: PlanSettings;
}

export function SelectionSummaryText({
  selection,
  summary,
  settings,
}: SelectionSummaryTextProps): ReactNode {
  const { momentCount } = summary;
  const durationMs = useRunningTimeMs(selection, momentCount, settings);
  const details = [
    formatCount(momentCount, 'moment'),
    ...(durationMs === undefined ? [] : [formatRunningTime(durationMs)]),
  ];
  return (
    <FooterSummary isLive>
      {momentCount > 0 ? joinDetails(details) : describeEmptySelection(summary)}
    </FooterSummary>
  );
}
