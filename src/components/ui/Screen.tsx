import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useBottomClearance,
  useBottomInset,
} from '@/hooks/use-bottom-clearance';

interface ScreenProps {
  /** Fills the window behind `children`. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The root of a route: the background, the top safe area and a readable width. */
export function Screen({ backdrop, children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {backdrop}
      <View className="w-full max-w-content flex-1 self-center">
        {children}
      </View>
    </View>
  );
}

interface ScreenBodyProps {
  /** The space kept between the focused field and the keyboard. */
  keyboardClearance?: number;
  /** Scrolls with `children`, without their padding. */
  header?: ReactNode;
  children: ReactNode;
}

/** Padded content that scrolls clear of the keyboard, the tab bar and the home bar. */
export function ScreenBody({
  keyboardClearance = 72,
  header,
  children,
}: ScreenBodyProps): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      {header}
      <View className="grow gap-5 px-5 pt-2">{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** The screen's main actions, fixed below its body. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const bottom = useBottomInset();
  return (
    <View
      className="gap-2 border-t border-border bg-background px-5 pt-3"
      style={{ paddingBottom: Math.max(bottom, 16) }}
    >
      {children}
    </View>
  );
}
