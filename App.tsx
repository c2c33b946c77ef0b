import './global.css';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Platform, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { AfterFirstFrame } from '@/components/app/AfterFirstFrame';
import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { FirstScreenGate } from '@/components/app/FirstScreenGate';
import { ServicesProvider } from '@/components/app/ServicesProvider';
import { OpenStoryGate } from '@/components/stories/OpenStoryGate';
import { SyncProvider } from '@/components/sync/SyncProvider';
import { NoticeHost } from '@/components/ui/NoticeHost';
import { createQueryClient } from '@/hooks/query-client';
import { useScheme } from '@/hooks/use-theme';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { showError } from '@/stores/notices';

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState<QueryClient>(createQueryClient);
  const isDark = useScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {/* For the screens outside the navigator, which iOS styles by itself. */}
          {Platform.OS === 'android' && (
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          )}
          <NoticeHost>
            <QueryClientProvider client={queryClient}>
              <ServicesProvider services={services}>
                <ErrorBoundary
                  onCatch={() =>
                    void services.launchScreen.hide().catch(showError)
                  }
                >
                  <FirstScreenGate>
                    <SyncProvider>
                      <AppLockGate>
                        <OpenStoryGate>
                          <RootNavigator />
                        </OpenStoryGate>
                      </AppLockGate>
                    </SyncProvider>
                    <AfterFirstFrame>
                      <BackgroundTasks />
                    </AfterFirstFrame>
                  </FirstScreenGate>
                </ErrorBoundary>
              </ServicesProvider>
            </QueryClientProvider>
          </NoticeHost>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
