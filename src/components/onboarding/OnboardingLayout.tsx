import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Circle } from 'react-native-svg';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useThemeColors } from '@/hooks/use-theme';
import { AccentBackdrop } from '../ui/AccentBackdrop';
import { mergeClassNames } from '../ui/class-names';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { ScreenBody } from '../ui/Screen';
import { Text } from '../ui/Text';

const RING_RADII = [64, 108, 150, 196, 240];

interface OnboardingLayoutProps {
  /** Absent for a step that has none before it. */
  onBack?: () => void;
  illustration: ReactNode;
  title: string;
  message: string;
  /** The step's fields and buttons. */
  children: ReactNode;
}

export function OnboardingLayout({
  onBack,
  illustration,
  title,
  message,
  children,
}: OnboardingLayoutProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <RingsBackdrop />
      <View className="w-full max-w-[480px] flex-1 self-center">
        <ScreenBody>
          <View className="grow gap-5">
            <View className="max-h-[500px] grow items-center justify-center">
              {illustration}
            </View>
            <View className="items-center gap-2">
              {!isCompact && <Wordmark />}
              <Text
                role="heading"
                variant="screenTitle"
                maxFontSizeMultiplier={1.4}
                className={mergeClassNames(
                  'text-center',
                  isCompact
                    ? 'text-[26px] leading-[32px]'
                    : 'text-[33px] leading-[40px]',
                )}
              >
                {title}
              </Text>
              <Text
                maxFontSizeMultiplier={1.6}
                className="text-center text-muted-foreground"
              >
                {message}
              </Text>
            </View>
            <View className="gap-1">{children}</View>
          </View>
        </ScreenBody>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            className="absolute left-4 top-2"
            onPress={onBack}
          />
        )}
      </View>
    </View>
  );
}

function Wordmark(): ReactNode {
  const { primary } = useThemeColors();
  return (
    <View className="flex-row items-center gap-1.5">
      <Logo size={24} color={primary} />
      <Text variant="label" className="text-primary">
        Heartwood
      </Text>
    </View>
  );
}

function RingsBackdrop(): ReactNode {
  const { primary } = useThemeColors();
  return (
    <AccentBackdrop>
      {RING_RADII.map(radius => (
        <Circle
          key={radius}
          cx="50%"
          cy="25%"
          r={radius}
          fill="none"
          stroke={primary}
          strokeOpacity={0.09}
          strokeWidth={2}
        />
      ))}
    </AccentBackdrop>
  );
}
