import { confirmAction } from '@/stores/confirmation-store';
import { showNotice } from '@/stores/notices';
import { useServices } from '../use-services';

/**
 * Returns a function that opens the camera and resolves to the picture's path, which the
 * caller deletes. It resolves to null after Cancel, and after explaining why there is no camera.
 */
export function useCamera(): () => Promise<string | null> {
  const { camera, photoPicker } = useServices();

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Camera access is off',
      message:
        'Turn it on in Settings to take pictures here. You can still choose photos from your library.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await photoPicker.openSystemSettings();
  }

  return async () => {
    const result = await camera.capturePhoto();
    if (result.status === 'denied') await offerSystemSettings();
    if (result.status === 'unavailable') {
      showNotice('There’s no camera to use. Choose a photo instead.');
    }
    return result.status === 'captured' ? result.path : null;
  };
}
