import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { FREE_LIMITS } from '@/domain/limits';
import { useFreeMomentCount } from '@/hooks/premium/use-moment-capacity';
import { requestPremium } from '@/stores/premium-store';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Shows how much of the free tier is used. It is absent with Premium. */
export function FreeTierBanner(): ReactNode {
  const momentCount = useFreeMomentCount();
  if (momentCount === null) return null;

  const limit = FREE_LIMITS.moments;
  const usage =
    momentCount < limit
      ? `${momentCount} of ${limit} free moments`
      : `All ${limit} free moments used`;
  return (
    <Pressable
      role="button"
      aria-label={`Unlock Premium, ${usage}`}
      onPress={() => void requestPremium(null)}
      className="min-h-[60px] flex-row items-center gap-3 rounded-card bg-premium px-4 py-3 active:opacity-70"
    >
      <Icon icon={Sparkles} color="premiumForeground" />
      <View className="flex-1 gap-1.5">
        <Text className="font-sans-semibold text-[15px] leading-[21px] text-premium-foreground">
          {usage}
        </Text>
        <ProgressBar
          label="Free moments used"
          progress={momentCount / limit}
          tone="premium"
        />
      </View>
      <Text
        maxFontSizeMultiplier={1.4}
        className="font-sans-semibold text-[14px] leading-[20px] text-premium-foreground"
      >
        Unlock
      </Text>
    </Pressable>
  );
}
