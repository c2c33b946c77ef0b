import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { mergeClassNames } from './class-names';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  /** Left out where the content starts with the screen's heading. */
  title?: string;
  /** `close` for a screen that slides up, and `cancel` for a form. */
  dismissKind?: 'back' | 'close' | 'cancel';
  /** Replaces going back, for a screen with steps of its own. */
  onDismiss?: () => void;
  /** One action, shown at the trailing edge. */
  children?: ReactNode;
}

/** The header of a screen that is pushed over the tabs. */
export function StackHeader({
  title,
  dismissKind = 'back',
  onDismiss,
  children,
}: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const goBack = onDismiss ?? ((): void => navigation.goBack());
  // Equal sides keep the title centred, and grow with large text.
  const sideWidth = children ? 'min-w-[72px]' : 'min-w-11';
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <View className={mergeClassNames('items-start', sideWidth)}>
        {dismissKind === 'back' && (
          <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
        )}
        {dismissKind === 'close' && (
          <IconButton icon={X} label="Close" onPress={goBack} />
        )}
        {dismissKind === 'cancel' && (
          <Button
            label="Cancel"
            variant="text"
            size="compact"
            className="px-1"
            onPress={goBack}
          />
        )}
      </View>
      <Text
        role={title === undefined ? undefined : 'heading'}
        variant="button"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className={mergeClassNames('items-end', sideWidth)}>
        {children}
      </View>
    </View>
  );
}
