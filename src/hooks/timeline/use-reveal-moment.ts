import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { findMoment, type MomentFilter } from '@/db/repositories/moments';
import { countEarlierMoments } from '@/db/repositories/timeline';
import { showError } from '@/stores/notices';
import { setMomentToReveal, useTimelineStore } from '@/stores/timeline-store';
import { useServices } from '../use-services';

/** Scrolls to the moment that was last saved, once the list is on screen again. */
export function useRevealMoment(
  filter: MomentFilter,
  scrollToMoment: (momentIndex: number) => Promise<void>,
): void {
  const { database } = useServices();
  const momentId = useTimelineStore(state => state.momentIdToReveal);
  const isFocused = useIsFocused();

  const revealMoment = useEffectEvent(async (id: string) => {
    setMomentToReveal(null);
    const momentIndex = await database.read(async connection => {
      const moment = await findMoment(connection, id);
      return moment && countEarlierMoments(connection, filter, moment);
    });
    if (momentIndex !== null) await scrollToMoment(momentIndex);
  });

  useEffect(() => {
    if (isFocused && momentId) revealMoment(momentId).catch(showError);
  }, [isFocused, momentId]);
}
