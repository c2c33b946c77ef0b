import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatStorySpan, type DecadeSummary } from '@/domain/timeline';
import { PresentButton } from '../present/PresentButton';
import { Button } from '../ui/Button';
import { TabHeader } from '../ui/TabHeader';
import { TimelineMenu } from './TimelineMenu';

export function TimelineHeader({
  storyName,
  decades,
}: {
  storyName: string;
  decades: DecadeSummary[];
}): ReactNode {
  const navigation = useNavigation();
  const hasMoments = decades.length > 0;
  return (
    <TabHeader
      title={storyName}
      subtitle={formatStorySpan(decades)}
      subtitleAction={
        <Button
          label="Year by year"
          variant="text"
          size="compact"
          className="max-w-full px-0"
          onPress={() => navigation.navigate('Overview')}
        />
      }
    >
      {hasMoments && <PresentButton />}
      <TimelineMenu hasMoments={hasMoments} />
    </TabHeader>
  );
}
