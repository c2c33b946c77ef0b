import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppLock } from '@/hooks/app-lock/use-app-lock';
import { useSetting } from '@/hooks/use-setting';
import { IS_APP_LOCK_ENABLED } from '@/lib/app-lock/app-lock-setting';
import { resumeNotices, suspendNotices } from '@/stores/notices';
import { LockScreen } from './LockScreen';

/** Hides `children` and notices from the screen, touches and screen readers while the app is locked. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const isEnabled = useSetting(IS_APP_LOCK_ENABLED);
  if (isEnabled === undefined) return null;
  return <LockableContent isEnabled={isEnabled}>{children}</LockableContent>;
}

function LockableContent({
  isEnabled,
  children,
}: {
  isEnabled: boolean;
  children: ReactNode;
}): ReactNode {
  const { status, isVerifying, hasError, unlockApp } = useAppLock(isEnabled);
  const isLocked = status !== 'unlocked';
  // Only an unlock resumes them: a database repair unmounts this gate while it is locked.
  useLayoutEffect(() => {
    if (isLocked) suspendNotices();
    else resumeNotices();
  }, [isLocked]);

  return (
    <View className="flex-1">
      {/* Once shown, the content stays mounted, so that locking loses no unsaved work. */}
      <View aria-hidden={isLocked} collapsable={false} className="z-0 flex-1">
        {status !== 'lockedAtLaunch' && children}
      </View>
      {isLocked && (
        <LockScreen
          isVerifying={isVerifying}
          hasError={hasError}
          onUnlock={unlockApp}
        />
      )}
    </View>
  );
}
