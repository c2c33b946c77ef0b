import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BackupCounts } from '@/domain/backup/manifest';
import { formatNumber } from '@/domain/text';
import { CoverThumbnail } from '../covers/CoverThumbnail';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { StoryTitle } from '../stories/StoryTitle';

interface StorySummaryCardProps {
  name: string;
  subtitle?: string;
  counts?: BackupCounts;
}

export function StorySummaryCard({
  name,
  subtitle,
  counts,
}: StorySummaryCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-3.5 px-4 py-3.5">
        <CoverThumbnail coverStyle="forestBrass" />
        <View className="flex-1">
          <StoryTitle name={name} subtitle={subtitle} />
        </View>
      </View>
      {counts && (
        <View className="flex-row flex-wrap justify-around gap-x-4 gap-y-2 border-t border-border px-4 py-3">
          <Count count={counts.momentCount} nouns={['moment', 'moments']} />
          <Count count={counts.photoCount} nouns={['photo', 'photos']} />
          <Count count={counts.personCount} nouns={['person', 'people']} />
        </View>
      )}
    </Card>
  );
}

function Count({
  count,
  nouns: [singular, plural],
}: {
  count: number;
  nouns: [string, string];
}): ReactNode {
  return (
    <View accessible className="items-center">
      <Text variant="heading" className="text-primary">
        {formatNumber(count)}
      </Text>
      <Text variant="label">{count === 1 ? singular : plural}</Text>
    </View>
  );
}
