import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { PremiumSheet } from '@/components/premium/PremiumSheet';
import { SharedPhotosHandler } from '@/components/shared-photos/SharedPhotosHandler';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { StackHeader } from '@/components/ui/StackHeader';
import {
  ActiveStoryContext,
  useActiveStoryQuery,
} from '@/hooks/stories/use-active-story';
import { useServices } from '@/hooks/use-services';
import { useStatusBarStyle } from '@/hooks/use-theme';
import { showError } from '@/stores/notices';
import { backupScreens } from './groups/backup-screens';
import { familyScreens } from './groups/family-screens';
import { mapScreens } from './groups/map-screens';
import { momentScreens } from './groups/moment-screens';
import { onboardingScreens } from './groups/onboarding-screens';
import { presentScreens } from './groups/present-screens';
import { searchScreens } from './groups/search-screens';
import { settingsScreens } from './groups/settings-screens';
import { syncScreens } from './groups/sync-screens';
import { DeepLinkHandler } from './linking';
import { storybookScreens } from './groups/storybook-screens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './use-navigation-theme';

export function RootNavigator(): ReactNode {
  const { launchScreen } = useServices();
  const theme = useNavigationTheme();
  const statusBarStyle = useStatusBarStyle();
  const { data: story } = useActiveStoryQuery();
  if (story === undefined) return null;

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
            screenOptions={{ headerShown: false, statusBarStyle }}
            screenLayout={({ children }) => (
              <ErrorBoundary header={<StackHeader title="" />}>
                {children}
              </ErrorBoundary>
            )}
          >
            {story ? (
              <>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                {momentScreens}
                {familyScreens}
                {mapScreens}
                {presentScreens}
                {searchScreens}
                {settingsScreens}
                {backupScreens}
                {syncScreens}
                {storybookScreens}
              </>
            ) : (
              onboardingScreens
            )}
          </Stack.Navigator>
          <PremiumSheet />
          <ConfirmationSheet />
          {story && <DeepLinkHandler />}
          {story && <SharedPhotosHandler />}
        </BottomSheetModalProvider>
      </NavigationContainer>
    </ActiveStoryContext>
  );
}
