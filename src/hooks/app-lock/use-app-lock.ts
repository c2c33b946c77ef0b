import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { setAppLockEnabled } from '@/lib/app-lock/app-lock-setting';
import { showNotice } from '@/stores/notices';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** The user can leave the app from inside a picker, so its exemption expires. */
const SYSTEM_DIALOG_TIMEOUT_MS = 3 * 60 * 1000;

interface AppLock {
  /** `lockedAtLaunch` lasts until the first unlock. */
  status: 'lockedAtLaunch' | 'locked' | 'unlocked';
  isVerifying: boolean;
  /** The last prompt threw. A refusal or a cancellation is not an error. */
  hasError: boolean;
  unlockApp: () => void;
}

/** Locks at launch and when the app is left, and prompts once on each return. */
export function useAppLock(isEnabled: boolean): AppLock {
  const services = useServices();
  const { clock, deviceLock } = services;
  const [status, setStatus] = useState<AppLock['status']>(
    isEnabled ? 'lockedAtLaunch' : 'unlocked',
  );
  /** Becoming active at or after this time prompts. Null while the app has not been left. */
  const promptTimeRef = useRef<number | null>(null);
  /** `isVerifying` follows on a timer, which can be after the prompt has changed the app state. */
  const isPromptOpenRef = useRef(false);

  const {
    mutate: unlockApp,
    isPending: isVerifying,
    isError: hasError,
  } = useMutation({
    mutationFn: () => {
      isPromptOpenRef.current = true;
      return deviceLock.verifyOwner('Open your story').finally(() => {
        isPromptOpenRef.current = false;
      });
    },
    onSuccess: async verification => {
      if (verification === 'notVerified') return;
      setStatus('unlocked');
      if (verification === 'noPasscode') {
        await setAppLockEnabled(services, false);
        showNotice(
          'Your phone no longer has a passcode, so Heartwood’s lock is off.',
        );
      }
    },
    // Notices are suspended, so the lock screen shows the failure.
    onError: () => undefined,
  });

  function lockApp(): void {
    setStatus(current => (current === 'unlocked' ? 'locked' : current));
  }

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    // The prompt itself changes the app state; reacting to that would prompt in a loop.
    if (!isEnabled || isPromptOpenRef.current) return;
    if (appState === 'background') {
      const isExempt = deviceLock.isSystemDialogOpen();
      promptTimeRef.current = isExempt
        ? clock.getTime() + SYSTEM_DIALOG_TIMEOUT_MS
        : 0;
      if (!isExempt) lockApp();
    }
    if (appState === 'active') {
      const promptTime = promptTimeRef.current;
      promptTimeRef.current = null;
      if (promptTime === null || clock.getTime() < promptTime) return;
      lockApp();
      unlockApp();
    }
  });

  const promptAtLaunch = useEffectEvent(() => {
    if (!isEnabled) return;
    if (AppState.currentState === 'active') unlockApp();
    else promptTimeRef.current = 0;
  });

  useEffect(() => {
    promptAtLaunch();
    const subscription = AppState.addEventListener('change', appState =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);
  useEffect(
    () => deviceLock.setSwitcherCoverEnabled(isEnabled),
    [deviceLock, isEnabled],
  );

  return { status, isVerifying, hasError, unlockApp };
}

export function useSetAppLockEnabled(): UseMutationResult<
  void,
  Error,
  boolean
> {
  const services = useServices();
  return useMutation({
    mutationFn: (isEnabled: boolean) => setAppLockEnabled(services, isEnabled),
  });
}
