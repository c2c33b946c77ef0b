import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FormIntroProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function FormIntro({ icon, title, message }: FormIntroProps): ReactNode {
  return (
    <View className="items-center gap-2">
      <View className="mb-1 rounded-full bg-accent p-4">
        <Icon icon={icon} size={28} color="primary" />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text className="text-center text-muted-foreground">{message}</Text>
    </View>
  );
}
