import { getLimit, MAX_PHOTOS_PER_MOMENT } from '@/domain/limits';
import type { MomentDetails } from '@/domain/moment';
import { updatePrint } from '@/domain/prints/scan-session';
import { requestPremium } from '@/stores/premium-store';
import { useIsPremium } from '../premium/use-is-premium';
import { useMutation } from '../use-mutation';
import { useUpdateScanSession } from './use-scan-session';

interface PrintJoin {
  isFull: boolean;
  needsPremium: boolean;
  setJoined: (joinsPrevious: boolean) => void;
}

/** Chooses whether an unsaved print joins `previousMoment` when it is saved. */
export function usePrintJoin(
  printIndex: number,
  { photos }: MomentDetails,
): PrintJoin {
  const updateSession = useUpdateScanSession();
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
  const isFull = photos.length >= MAX_PHOTOS_PER_MOMENT;
  return { isFull, needsPremium, setJoined };
}
