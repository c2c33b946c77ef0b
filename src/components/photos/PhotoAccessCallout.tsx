import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import { showError } from '@/stores/notices';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function PhotoAccessCallout(): ReactNode {
  const { photoPicker } = useServices();
  return (
    <Callout
      icon={MapPinOff}
      title="Photo access is off"
      message="You can still add photos, but Heartwood can’t tell where they were taken."
    >
      <Button
        label="Open Settings"
        variant="text"
        size="compact"
        onPress={() => void photoPicker.openSystemSettings().catch(showError)}
      />
    </Callout>
  );
}
