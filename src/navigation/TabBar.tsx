import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import Network from 'lucide-react-native/icons/network';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTabBarBottom } from '@/hooks/use-bottom-clearance';
import { FLOATING_SHADOW } from '@/theme/effects';
import { getTabBarMetrics, TAB_BAR_HEIGHT } from '@/theme/tab-bar-metrics';
import type { TabParams } from './routes';

interface TabAppearance {
  name: keyof TabParams;
  icon: LucideIcon;
  /** The bar leaves space for the screen's TabActionButton. */
  hasAction: boolean;
}

const TABS: TabAppearance[] = [
  { name: 'Timeline', icon: History, hasAction: true },
  { name: 'Family', icon: Network, hasAction: true },
  { name: 'Search', icon: Search, hasAction: false },
  { name: 'Settings', icon: Settings, hasAction: false },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const bottom = useTabBarBottom();
  const activeTab = TABS.find(
    ({ name }) => name === state.routes[state.index]?.name,
  );
  const { margin, actionWidth, actionGap, maxLabelScale } = getTabBarMetrics(
    useWindowDimensions(),
  );
  const marginRight = activeTab?.hasAction ? actionWidth + actionGap : 0;

  function selectTab(name: string): void {
    // Lists scroll to their top on this event when their tab is already open.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-content self-center"
      style={{ bottom, paddingHorizontal: margin }}
    >
      <View
        role="tablist"
        className="flex-row rounded-full border border-border bg-card p-1 dark:bg-secondary"
        style={[FLOATING_SHADOW, { height: TAB_BAR_HEIGHT, marginRight }]}
      >
        {TABS.map(tab => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={tab === activeTab}
            maxLabelScale={maxLabelScale}
            onPress={() => selectTab(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({
  tab,
  isActive,
  maxLabelScale,
  onPress,
}: {
  tab: TabAppearance;
  isActive: boolean;
  maxLabelScale: number;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-label={tab.name}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.name}
      onPress={onPress}
      className={mergeClassNames(
        'flex-auto items-center justify-center gap-0.5 rounded-full active:opacity-60',
        isActive && 'bg-accent',
      )}
    >
      <Icon
        icon={tab.icon}
        size={22}
        color={isActive ? 'accentForeground' : 'mutedForeground'}
      />
      <Text
        maxFontSizeMultiplier={maxLabelScale}
        className={mergeClassNames(
          'font-sans-medium text-[12px] leading-[15px] text-muted-foreground',
          isActive && 'font-sans-semibold text-accent-foreground',
        )}
      >
        {tab.name}
      </Text>
    </Pressable>
  );
}
