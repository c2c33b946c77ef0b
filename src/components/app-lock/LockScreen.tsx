import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useServices } from '@/hooks/use-services';
import { showError } from '@/stores/notices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody } from '../ui/Screen';

interface LockScreenProps {
  isVerifying: boolean;
  onUnlock: () => void;
}

export function LockScreen({
  isVerifying,
  onUnlock,
}: LockScreenProps): ReactNode {
  const { launchScreen } = useServices();
  useAndroidBackButton(true, () => BackHandler.exitApp());
  useEffect(() => {
    // The keyboard and a notice, which can name a moment, are drawn above this screen.
    Keyboard.dismiss();
    hideMessage();
    launchScreen.hide().catch(showError);
  }, [launchScreen]);

  return (
    <View className="absolute inset-0">
      <Screen>
        <ScreenBody>
          <EmptyState
            title="Heartwood is locked"
            message="Use your face, fingerprint or passcode to open your story."
          >
            <Button
              label="Unlock"
              icon={LockOpen}
              isBusy={isVerifying}
              onPress={onUnlock}
            />
          </EmptyState>
        </ScreenBody>
      </Screen>
    </View>
  );
}
