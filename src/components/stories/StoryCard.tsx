import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CoverThumbnail } from '../covers/CoverThumbnail';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { StoryTitle } from './StoryTitle';

interface StoryCardProps {
  name: string;
  subtitle: string;
  /** A short label above the name, for the story that is open. */
  badge?: string;
  onPress: () => void;
  /** An icon that is part of the pressable area. */
  trailing?: ReactNode;
  /** A button of its own, at the trailing edge. */
  children?: ReactNode;
}

export function StoryCard({
  name,
  subtitle,
  badge,
  onPress,
  trailing,
  children,
}: StoryCardProps): ReactNode {
  return (
    <Card className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={[name, badge, subtitle].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3.5 px-4 py-3.5 active:opacity-60"
      >
        <CoverThumbnail coverStyle="forestBrass" />
        <View className="flex-1">
          {badge !== undefined && (
            <Text variant="label" className="text-primary">
              {badge}
            </Text>
          )}
          <StoryTitle name={name} subtitle={subtitle} />
        </View>
        {trailing}
      </Pressable>
      {children}
    </Card>
  );
}
