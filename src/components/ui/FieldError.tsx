import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactNode {
  // VoiceOver and TalkBack do not announce a view for its `alert` role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View role="alert" accessible className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} size={16} color="destructive" />
      </View>
      <Text variant="secondary" className="flex-1 text-destructive">
        {message}
      </Text>
    </View>
  );
}
