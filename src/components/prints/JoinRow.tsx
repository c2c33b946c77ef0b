import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactNode } from 'react';
import { MAX_PHOTOS_PER_MOMENT } from '@/domain/limits';
import type { MomentDetails } from '@/domain/moment';
import { usePrintJoin } from '@/hooks/prints/use-print-join';
import { SwitchRow } from '../ui/SwitchRow';

interface JoinRowProps {
  printIndex: number;
  previousMoment: MomentDetails;
  isJoined: boolean;
}

export function JoinRow({
  printIndex,
  previousMoment,
  isJoined,
}: JoinRowProps): ReactNode {
  const { isFull, needsPremium, setJoined } = usePrintJoin(
    printIndex,
    previousMoment,
  );

  function getSubtitle(): string | undefined {
    if (isJoined) return `Joins “${previousMoment.title}”`;
    if (isFull) return `It has ${MAX_PHOTOS_PER_MOMENT} photos already`;
    return needsPremium ? 'Needs Premium' : undefined;
  }

  return (
    <SwitchRow
      icon={CopyPlus}
      title="Same moment as the last"
      subtitle={getSubtitle()}
      isOn={isJoined}
      isDisabled={isFull && !isJoined}
      onChange={setJoined}
    />
  );
}
