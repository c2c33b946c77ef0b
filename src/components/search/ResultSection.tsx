import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../ui/ListGroup';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ResultSectionProps {
  title: string;
  icon?: LucideIcon;
  /** Left out when every result is shown. */
  onShowMore: (() => void) | undefined;
  children: ReactNode;
}

export function ResultSection({
  title,
  icon,
  onShowMore,
  children,
}: ResultSectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1.5 px-1">
        {icon && <Icon icon={icon} size={15} color="mutedForeground" />}
        <Text role="heading" variant="label" className="shrink">
          {title}
        </Text>
      </View>
      <ListGroup>{children}</ListGroup>
      {onShowMore && (
        <Button
          label="Show more"
          accessibilityLabel={`Show more: ${title}`}
          variant="text"
          size="compact"
          onPress={onShowMore}
        />
      )}
    </View>
  );
}
