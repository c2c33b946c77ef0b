import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { formatCount } from '@/domain/text';
import { useServices } from '@/hooks/use-services';
import { finishRecovery } from '@/lib/recovery/finish-recovery';
import type { RecoveryStep } from '@/lib/recovery/recovery-step';
import { showError, showNotice } from '@/stores/notices';

/** Ends a recovery, and reports the found photos. Render it once a story is open. */
export function RecoveryHandler({ step }: { step: RecoveryStep }): null {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const openFoundPhotos = (): void => navigation.navigate('FoundPhotos');
    finishRecovery(services, step).then(photoCount => {
      if (step === 'photosChosen') {
        openFoundPhotos();
      } else if (photoCount > 0) {
        showNotice(
          `${formatCount(photoCount, 'more photo is', 'more photos are')} still on this phone.`,
          { label: 'Show', onPress: openFoundPhotos },
        );
      }
    }, showError);
  }, [services, navigation, step]);
  return null;
}
