import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useThemeColors } from '@/hooks/use-theme';
import type { CloudCheckSummary } from '@/lib/sync/cloud-check-summary';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';

const DIAMETERS = { regular: 168, compact: 112 };
const BODY_TOP_PADDING = 8;

export function CloudCheckEmblem({
  outcome,
}: Pick<CloudCheckSummary, 'outcome'>): ReactNode {
  const { primary } = useThemeColors();
  const { height } = useWindowDimensions();
  const diameter = DIAMETERS[useIsShortWindow() ? 'compact' : 'regular'];
  const { top } = useSafeAreaInsets();
  // Concentric with the rings of OnboardingLayout, a quarter of the way down.
  const marginTop = Math.max(
    0,
    height / 4 - top - BODY_TOP_PADDING - diameter / 2,
  );
  return (
    <View
      className="mb-auto items-center justify-center rounded-full border border-border bg-card"
      style={{ width: diameter, height: diameter, marginTop }}
    >
      <Logo size={diameter * 0.72} color={primary} />
      {outcome !== 'empty' && (
        <View className="absolute left-[72%] top-[72%] h-12 w-12 items-center justify-center rounded-full border border-border bg-card">
          {outcome === 'pending' ? (
            <ActivityIndicator aria-label="Looking" color={primary} />
          ) : (
            <Icon icon={CloudOff} size={22} color="mutedForeground" />
          )}
        </View>
      )}
    </View>
  );
}
