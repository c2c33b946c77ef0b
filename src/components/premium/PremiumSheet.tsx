import Images from 'lucide-react-native/icons/images';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Network from 'lucide-react-native/icons/network';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { FREE_LIMITS, type LimitKind } from '@/domain/limits';
import { useIsPremium } from '@/hooks/premium/use-is-premium';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { closePremiumSheet, usePremiumStore } from '@/stores/premium-store';
import { COVER_THEMES } from '@/theme/cover-styles';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Logo } from '../ui/Logo';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PurchaseActions } from './PurchaseActions';

const LIMIT_SENTENCES: Record<LimitKind, string> = {
  moments: `A free story holds ${FREE_LIMITS.moments} moments.`,
  people: `A free family tree holds ${FREE_LIMITS.people} people.`,
  photos: 'A free moment holds one photo.',
};

const BENEFITS = [
  { icon: InfinityIcon, title: 'Unlimited moments' },
  { icon: Network, title: 'Your whole family tree' },
  { icon: Images, title: 'Four photos for every moment' },
];

/** Answers `requestPremium`. It is mounted once, at the root. */
export function PremiumSheet(): ReactNode {
  const { request, isOpen } = usePremiumStore();
  const isPremium = useIsPremium();
  const isIllustrated = !useIsShortWindow();

  // Covers a purchase, a restore, and a pending payment that is approved meanwhile.
  useEffect(() => {
    if (isOpen && isPremium) closePremiumSheet(true);
  }, [isOpen, isPremium]);

  if (!request) return null;
  return (
    <Sheet isOpen={isOpen} onClose={() => closePremiumSheet(false)}>
      {isIllustrated && <PremiumMark />}
      <View className="gap-1.5">
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          There’s more to tell
        </Text>
        <Text className="text-center text-muted-foreground">
          {request.limitKind && `${LIMIT_SENTENCES[request.limitKind]} `}
          Pay once, and Premium is yours for good.
        </Text>
      </View>
      {isIllustrated ? (
        <ListGroup>
          {BENEFITS.map(benefit => (
            <ListRow key={benefit.title} {...benefit} />
          ))}
        </ListGroup>
      ) : (
        <CompactBenefits />
      )}
      <PurchaseActions onDecline={() => closePremiumSheet(false)} />
    </Sheet>
  );
}

function CompactBenefits(): ReactNode {
  return (
    <View className="max-w-full gap-1 self-center">
      {BENEFITS.map(({ icon, title }) => (
        <View key={title} className="flex-row items-center gap-2.5">
          <View>
            <Icon icon={icon} color="primary" />
          </View>
          <Text className="shrink font-sans-medium">{title}</Text>
        </View>
      ))}
    </View>
  );
}

function PremiumMark(): ReactNode {
  const { gradientCenterColor, accentColor } = COVER_THEMES.forestBrass;
  return (
    <View
      className="self-center rounded-[22px] p-2"
      style={{ backgroundColor: gradientCenterColor }}
    >
      <Logo size={60} color={accentColor} />
    </View>
  );
}
