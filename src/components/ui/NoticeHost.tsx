import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
        className="min-h-[52px] flex-row items-center gap-3 rounded-card bg-foreground px-4 py-3"
      >
        {message.type === 'danger' && (
          <Icon icon={CircleAlert} color="background" />
        )}
        <Text className="flex-1 text-[15px] leading-[21px] text-background">
          {message.message}
        </Text>
        {Boolean(message.description) && (
          <Text
            variant="button"
            className="text-[15px] leading-[21px] text-accent"
          >
            {message.description}
          </Text>
        )}
      </View>
    </View>
  );
}
