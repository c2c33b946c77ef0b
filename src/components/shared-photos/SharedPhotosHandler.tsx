import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsPremium } from '@/hooks/premium/use-is-premium';
import { runShareImport } from '@/hooks/shared-photos/run-share-import';
import { useServices } from '@/hooks/use-services';
import { showError } from '@/stores/notices';

/** Takes in what was shared while the app was away. Render it while a story is open. */
export function SharedPhotosHandler(): null {
  const services = useServices();
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  useEffect(() => {
    async function checkInbox(): Promise<void> {
      const photoIds = await services.shareInbox.takeSharedPhotoIds();
      if (photoIds.length > 0)
        navigation.navigate('SharedPhotos', { photoIds });
      await runShareImport(services);
    }

    checkInbox().catch(showError);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') checkInbox().catch(showError);
    });
    return () => subscription.remove();
    // An unlock releases the photos that the free limit held back.
  }, [services, navigation, isPremium]);
  return null;
}
