import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '@/hooks/use-bottom-clearance';
import { FLOATING_SHADOW } from '@/theme/effects';
import { Text } from '../ui/Text';

interface MapPanelProps {
  title: string;
  hint: string;
  children?: ReactNode;
}

/** The card at the bottom of a full map. It carries the credit that GeoNames' licence asks for. */
export function MapPanel({ title, hint, children }: MapPanelProps): ReactNode {
  const bottom = useBottomInset();
  return (
    <View
      className="absolute bottom-0 max-h-[48%] w-full max-w-content self-center rounded-t-[26px] bg-card dark:border-t dark:border-control"
      style={FLOATING_SHADOW}
    >
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: Math.max(bottom, 12) }}
      >
        <View className="gap-3 px-5 pt-4">
          <View aria-live="polite" className="gap-0.5">
            <Text
              variant="cardTitle"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            <Text variant="secondary" maxFontSizeMultiplier={1.4}>
              {hint}
            </Text>
          </View>
          {children}
          <Text
            variant="secondary"
            maxFontSizeMultiplier={1.2}
            className="text-[12px] leading-[16px]"
          >
            Natural Earth · GeoNames (CC BY 4.0)
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
