import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideNotice, type Notice } from '@/stores/notices';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeBarProps {
  notice: Notice;
  onHeightChange: (height: number) => void;
}

/** It extends behind the keyboard or the home bar, and keeps its content above them. */
export function NoticeBar({
  notice,
  onHeightChange,
}: NoticeBarProps): ReactNode {
  const { message, isError, action } = notice;
  const { bottom, left, right } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );

  useEffect(() => {
    const timeout = setTimeout(hideNotice, notice.durationMs);
    return () => clearTimeout(timeout);
  }, [notice]);

  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      className="bg-foreground"
      style={{
        paddingBottom: Math.max(bottom, keyboardHeight),
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View
        role="alert"
        className="min-h-[52px] w-full max-w-content flex-row self-center"
      >
        <Pressable
          role="button"
          accessibilityHint="Dismisses this message"
          onPress={() => hideNotice()}
          className="flex-1 flex-row items-center gap-3 px-5 py-3 active:opacity-70"
        >
          {isError && <Icon icon={CircleAlert} color="background" />}
          <Text maxFontSizeMultiplier={1.5} className="flex-1 text-background">
            {message}
          </Text>
        </Pressable>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              hideNotice();
              action.onPress();
            }}
            className="justify-center px-5 active:opacity-60"
          >
            <Text
              variant="button"
              maxFontSizeMultiplier={1.5}
              className="text-accent"
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
