import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { StackHeader } from '@/components/ui/StackHeader';
import {
  ActiveStoryContext,
  useActiveStoryQuery,
} from '@/hooks/stories/use-active-story';
import { useServices } from '@/hooks/use-services';
import { showError } from '@/stores/notices';
import { momentScreens } from './groups/moment-screens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './use-navigation-theme';

export function RootNavigator(): ReactNode {
  const { launchScreen } = useServices();
  const theme = useNavigationTheme();
  const { data: story } = useActiveStoryQuery();
  if (!story) return null;

  return (
    <ActiveStoryContext value={story}>
      <NavigationContainer
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={() => void launchScreen.hide().catch(showError)}
      >
        <BottomSheetModalProvider>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => (
              <ErrorBoundary header={<StackHeader title="" />}>
                {children}
              </ErrorBoundary>
            )}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {momentScreens}
          </Stack.Navigator>
          <ConfirmationSheet />
        </BottomSheetModalProvider>
      </NavigationContainer>
    </ActiveStoryContext>
  );
}
