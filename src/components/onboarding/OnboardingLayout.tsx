import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useThemeColors } from '@/hooks/use-theme';
import { Logo } from '../ui/Logo';
import { ScreenBody } from '../ui/Screen';
import { Text } from '../ui/Text';

const RING_RADII = [64, 108, 150, 196, 240];

interface OnboardingLayoutProps {
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  illustration: ReactNode;
  title: string;
  message: string;
  /** The step's fields and buttons. */
  children: ReactNode;
}

export function OnboardingLayout({
  header,
  illustration,
  title,
  message,
  children,
}: OnboardingLayoutProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const colors = useThemeColors();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <RingsBackdrop />
      <View className="w-full max-w-[480px] flex-1 self-center">
        {header}
        <ScreenBody>
          <View className="grow items-center justify-center">
            {illustration}
          </View>
          <View className="items-center gap-2">
            <View className="flex-row items-center gap-1.5">
              <Logo size={24} color={colors.primary} />
              <Text variant="label" className="text-primary">
                Heartwood
              </Text>
            </View>
            <Text
              role="heading"
              variant="screenTitle"
              maxFontSizeMultiplier={1.4}
              className="text-center text-[33px] leading-[40px]"
            >
              {title}
            </Text>
            <Text className="text-center text-muted-foreground">{message}</Text>
          </View>
          <View className="gap-1">{children}</View>
        </ScreenBody>
      </View>
    </View>
  );
}

function RingsBackdrop(): ReactNode {
  const { accent, primary } = useThemeColors();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accent} />
            <Stop offset="0.65" stopColor={accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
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
      </Svg>
    </View>
  );
}
