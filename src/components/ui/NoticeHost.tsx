import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { hideNotice, useNoticeStore } from '@/stores/notices';
import { NoticeBar } from './NoticeBar';

/**
 * Shows the notices of stores/notices.ts below `children`, which shrink by the notice's
 * height, so that it covers no control of any screen or sheet. It is mounted once, at the root.
 */
export function NoticeHost({ children }: { children: ReactNode }): ReactNode {
  const notice = useNoticeStore(state => state.notice);
  const isShown = notice !== null;
  const [barHeight, setBarHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const contentInsets = useMemo(
    () => (isShown ? { ...insets, bottom: 0 } : insets),
    [insets, isShown],
  );
  const contentFrame = useMemo(
    () => (isShown ? { ...frame, height: frame.height - barHeight } : frame),
    [barHeight, frame, isShown],
  );
  useEffect(() => hideNotice, []);

  return (
    <>
      <View className="flex-1 overflow-hidden">
        <SafeAreaFrameContext value={contentFrame}>
          <SafeAreaInsetsContext value={contentInsets}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {notice && <NoticeBar notice={notice} onHeightChange={setBarHeight} />}
    </>
  );
}
