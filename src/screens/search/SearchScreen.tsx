import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function SearchScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Search" />
    </Screen>
  );
}
