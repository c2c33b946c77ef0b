import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function TimelineScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Timeline" />
    </Screen>
  );
}
