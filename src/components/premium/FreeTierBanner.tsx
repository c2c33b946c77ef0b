import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { countMoments } from '@/db/repositories/moments';
import { moments } from '@/db/schema/records';
import { FREE_LIMITS } from '@/domain/limits';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSetting } from '@/hooks/use-setting';
import { ENTITLEMENT } from '@/lib/premium/entitlement';
import { requestPremium } from '@/stores/premium-store';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Shows how much of the free tier is used. It is absent with Premium. */
export function FreeTierBanner(): ReactNode {
  const { id: storyId } = useActiveStory();
  const isFree = useSetting(ENTITLEMENT)?.isPremium === false;
  const { data: momentCount = 0 } = useDatabaseQuery({
    key: ['freeTierMomentCount', storyId],
    tables: [moments],
    read: connection => countMoments(connection, { storyId }),
    isEnabled: isFree,
  });
  if (!isFree) return null;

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
