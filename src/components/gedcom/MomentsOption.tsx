import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactNode } from 'react';
import { formatCount, formatNumber } from '@/domain/text';
import type { ImportPreview } from '@/hooks/gedcom/use-import-preview';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function MomentsOption({
  preview: { momentCount, overLimitMomentCount },
  ...switchProps
}: {
  preview: ImportPreview;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  if (momentCount + overLimitMomentCount === 0) return null;
  const limitText =
    overLimitMomentCount > 0
      ? ` Another ${formatNumber(overLimitMomentCount)} would need Premium.`
      : '';
  return (
    <ListGroup
      footer={`Puts ${formatCount(momentCount, 'moment')} about the new people on the timeline.${limitText}`}
    >
      <SwitchRow
        icon={CalendarHeart}
        title="Add births and marriages"
        {...switchProps}
      />
    </ListGroup>
  );
}
