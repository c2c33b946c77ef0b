import { useNavigation } from '@react-navigation/native';
import type { ScanSession } from '@/domain/prints/scan-session';
import { formatCount } from '@/domain/text';
import { endScanSession } from '@/lib/prints/end-scan-session';
import { setPrintIndex } from '@/lib/prints/set-print-index';
import { showNotice } from '@/stores/notices';
import { setMomentToReveal } from '@/stores/timeline-store';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Returns a function that shows the print at `printIndex`, or ends the session after the last. */
export function useShowPrint({
  prints,
}: ScanSession): (printIndex: number) => Promise<void> {
  const services = useServices();
  const navigation = useNavigation();
  const { id: storyId } = useActiveStory();

  return async printIndex => {
    if (printIndex < prints.length) {
      return setPrintIndex(services, { storyId, printIndex });
    }
    navigation.goBack();
    const momentIds = await endScanSession(services, storyId);
    setMomentToReveal(momentIds[0] ?? null);
    if (momentIds.length > 0) {
      showNotice(`${formatCount(momentIds.length, 'moment')} added`);
    }
  };
}

/** Returns a function that moves by `step` prints from one that could not be opened. */
export function useStepPrint(session: ScanSession): (step: 1 | -1) => void {
  const showPrint = useShowPrint(session);
  return useMutation({
    mutationFn: (step: 1 | -1) => showPrint(session.printIndex + step),
  }).mutate;
}
