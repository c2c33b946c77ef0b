import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '@/hooks/use-theme';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody } from '../ui/Screen';

/** Shown while the database is closed for a repair or a restore of its snapshot. */
export function RepairScreen(): ReactNode {
  const { primary } = useThemeColors();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          title="Putting things in order"
          message="This takes a moment. Please keep Heartwood open while it works."
        >
          <ActivityIndicator
            aria-label="Working"
            size="large"
            color={primary}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
