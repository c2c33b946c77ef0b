import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NoticeAction } from '@/stores/notices';
import { FLOATING_SHADOW } from '@/theme/effects';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows the notices of stores/notices.ts. It is mounted once, at the root. */
export function NoticeHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // Below the header, so that a notice never covers Back or Save.
  return (
    <FlashMessage
      position={{ top: insets.top + 64, left: 0, right: 0 }}
      animated={false}
      MessageComponent={Notice}
    />
  );
}

function Notice({ message }: MessageComponentProps): ReactNode {
  return (
    <View className="w-full max-w-content self-center px-4">
      <View
        role="alert"
        style={FLOATING_SHADOW}
        className="min-h-[52px] flex-row rounded-card bg-foreground"
      >
        <Pressable
          role="button"
          accessibilityHint="Dismisses this message"
          onPress={() => hideMessage()}
          className="flex-1 flex-row items-center gap-3 px-4 py-3 active:opacity-70"
        >
          {message.type === 'danger' && (
            <Icon icon={CircleAlert} color="background" />
          )}
          <Text className="flex-1 text-[15px] leading-[21px] text-background">
            {message.message}
          </Text>
        </Pressable>
        {message.action && <ActionButton action={message.action} />}
      </View>
    </View>
  );
}

function ActionButton({ action }: { action: NoticeAction }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => {
        hideMessage();
        action.onPress();
      }}
      className="justify-center px-5 active:opacity-60"
    >
      <Text variant="button" className="text-[15px] leading-[21px] text-accent">
        {action.label}
      </Text>
    </Pressable>
  );
}
