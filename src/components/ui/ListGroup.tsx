import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function ListGroup({
  title,
  footer,
  children,
}: ListGroupProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" className="px-4">
          {title}
        </Text>
      )}
      <Card>
        {/* Each row draws a separator above itself; this clips the first one. */}
        <View className="-mt-px">{children}</View>
      </Card>
      {footer !== undefined && (
        <Text variant="secondary" className="px-4 text-[13px] leading-[18px]">
          {footer}
        </Text>
      )}
    </View>
  );
}
