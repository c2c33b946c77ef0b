import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useIsPremium } from '@/hooks/premium/use-is-premium';
import { runShareImport } from '@/hooks/shared-photos/run-share-import';
import { useShareQueueStore } from '@/hooks/shared-photos/use-share-queue-store';
import { useServices } from '@/hooks/use-services';
import { toShareSource } from '@/lib/shared-photos/receive-photos';
import { showError } from '@/stores/notices';

/** Imports what was shared while the app was in the background. Render it while a story is open. */
export function SharedPhotosHandler(): null {
  const services = useServices();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  // A review that the user closed stays in Settings, and opens again at the next launch.
  const openedShareIdsRef = useRef(new Set<string>());

  useEffect(() => {
    async function checkInbox(): Promise<void> {
      const photoIds = await services.shareInbox.takeSharedPhotoIds();
      if (photoIds.length > 0)
        navigation.navigate('SharedPhotos', { photoIds });
      await runShareImport(services);
      for (const share of useShareQueueStore.getState().sharesToReview) {
        if (openedShareIdsRef.current.has(share.id)) continue;
        openedShareIdsRef.current.add(share.id);
        navigation.navigate('SharedPhotos', toShareSource(share));
      }
    }

    checkInbox().catch(showError);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') checkInbox().catch(showError);
    });
    return () => subscription.remove();
    // An unlock releases the photos that were over the free limit.
  }, [services, navigation, isPremium]);
  return null;
}
