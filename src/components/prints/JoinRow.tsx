import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactNode } from 'react';
import { getLimit, MAX_PHOTOS_PER_MOMENT } from '@/domain/limits';
import type { MomentDetails } from '@/domain/moment';
import { updatePrint } from '@/domain/prints/scan-session';
import { useIsPremium } from '@/hooks/premium/use-is-premium';
import { useUpdateScanSession } from '@/hooks/prints/use-scan-session';
import { useMutation } from '@/hooks/use-mutation';
import { requestPremium } from '@/stores/premium-store';
import { SwitchRow } from '../ui/SwitchRow';

interface JoinRowProps {
  printIndex: number;
  previousMoment: MomentDetails;
  isJoined: boolean;
}

export function JoinRow({
  printIndex,
  previousMoment: { title, photos },
  isJoined,
}: JoinRowProps): ReactNode {
  const updateSession = useUpdateScanSession();
  const isFull = photos.length >= MAX_PHOTOS_PER_MOMENT;
  const needsPremium = photos.length >= getLimit('photos', useIsPremium());
  const { mutate: setJoined } = useMutation({
    mutationFn: async (joinsPrevious: boolean) => {
      if (joinsPrevious && needsPremium && !(await requestPremium('photos'))) {
        return;
      }
      await updateSession(session =>
        updatePrint(session, printIndex, { joinsPrevious }),
      );
    },
  });

  function getSubtitle(): string | undefined {
    if (isJoined) return `Joins “${title}”`;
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
