import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useThemeColors } from '@/hooks/use-theme';
import type { CloudCheckSummary } from '@/lib/sync/cloud-check-summary';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';

export function CloudCheckEmblem({
  outcome,
}: Pick<CloudCheckSummary, 'outcome'>): ReactNode {
  const { primary } = useThemeColors();
  return (
    <View className="my-4 rounded-full border border-border bg-card p-6">
      <Logo size={120} color={primary} />
      {outcome !== 'empty' && (
        <View className="absolute bottom-0 right-0 h-12 w-12 items-center justify-center rounded-full border border-border bg-card">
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
