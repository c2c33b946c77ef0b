import LockOpen from 'lucide-react-native/icons/lock-open';
import { Fragment, useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useServices } from '@/hooks/use-services';
import { showError } from '@/stores/notices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody } from '../ui/Screen';

/** iOS presents the share sheet and the pickers in the app's window, above its root view. */
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

interface LockScreenProps {
  isVerifying: boolean;
  hasError: boolean;
  onUnlock: () => void;
}

export function LockScreen({
  isVerifying,
  hasError,
  onUnlock,
}: LockScreenProps): ReactNode {
  const { launchScreen } = useServices();
  useAndroidBackButton(() => BackHandler.exitApp());
  useEffect(() => {
    // The keyboard, which suggests typed words, is drawn above this screen.
    Keyboard.dismiss();
    launchScreen.hide().catch(showError);
  }, [launchScreen]);

  return (
    <TopLayer>
      <View className="absolute inset-0">
        <Screen>
          <ScreenBody>
            <EmptyState
              title="Heartwood is locked"
              message={
                hasError
                  ? 'Your phone couldn’t check that it’s you. Please try again.'
                  : 'Use your face, fingerprint or passcode to open your story.'
              }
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
    </TopLayer>
  );
}
