import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function MomentEditorScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="MomentEditor" />
    </Screen>
  );
}
