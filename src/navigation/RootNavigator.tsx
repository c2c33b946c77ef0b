import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AfterFirstFrame } from '@/components/app/AfterFirstFrame';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { PremiumSheet } from '@/components/premium/PremiumSheet';
import { WeeklyQuestionHandler } from '@/components/prompts/WeeklyQuestionHandler';
import { RecoveryHandler } from '@/components/recovery/RecoveryHandler';
import { SharedPhotosHandler } from '@/components/shared-photos/SharedPhotosHandler';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { StackHeader } from '@/components/ui/StackHeader';
import {
  ActiveStoryContext,
  useActiveStoryQuery,
} from '@/hooks/stories/use-active-story';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useStatusBarStyle } from '@/hooks/use-theme';
import { isRecovering, RECOVERY_STEP } from '@/lib/recovery/recovery-step';
import { showError } from '@/stores/notices';
import { DeepLinkHandler, useOpenedUrls } from './linking';
import { onboardingScreens, restoreScreens } from './onboarding-screens';
import { Stack } from './stack';
import { storyScreens } from './story-screens';
import { useNavigationTheme } from './use-navigation-theme';

export function RootNavigator(): ReactNode {
  const { launchScreen } = useServices();
  const theme = useNavigationTheme();
  const statusBarStyle = useStatusBarStyle();
  const { data: story } = useActiveStoryQuery();
  const recoveryStep = useSetting(RECOVERY_STEP);
  useOpenedUrls();
  if (story === undefined || recoveryStep === undefined) return null;

  return (
    <ActiveStoryContext value={story}>
      {/* The key drops every screen and sheet of the previous story. */}
      <NavigationContainer
        key={story?.id}
        theme={theme}
        onReady={() => void launchScreen.hide().catch(showError)}
      >
        <BottomSheetModalProvider>
          <Stack.Navigator
            initialRouteName={
              !story && isRecovering(recoveryStep) ? 'Recovery' : undefined
            }
            screenOptions={{ headerShown: false, statusBarStyle }}
            screenLayout={({ children }) => (
              <ErrorBoundary header={<StackHeader title="" />}>
                {children}
              </ErrorBoundary>
            )}
          >
            {story ? storyScreens : onboardingScreens}
            {restoreScreens}
          </Stack.Navigator>
          {story && <DeepLinkHandler />}
          <AfterFirstFrame>
            <PremiumSheet />
            <ConfirmationSheet />
            {story && <SharedPhotosHandler />}
            {story && <WeeklyQuestionHandler />}
          </AfterFirstFrame>
          {story && isRecovering(recoveryStep) && (
            <RecoveryHandler step={recoveryStep} />
          )}
        </BottomSheetModalProvider>
      </NavigationContainer>
    </ActiveStoryContext>
  );
}
