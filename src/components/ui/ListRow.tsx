import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClassNames } from './class-names';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** A value up to this length, such as a count, never wraps below the title. */
const MAX_SHORT_VALUE_LENGTH = 3;

export interface ListRowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Takes the place of `icon`, for an avatar or a color. */
  leading?: ReactNode;
  value?: string;
  /** Shown before `value`, such as its color. */
  valueMarker?: ReactNode;
  trailing?: ReactNode;
  tone?: 'default' | 'action' | 'destructive';
}

type ListRowProps = ListRowContentProps & { onPress?: () => void };

/** A row of a ListGroup. A default row with `onPress` and no `trailing` gets a chevron. */
export function ListRow({ onPress, ...content }: ListRowProps): ReactNode {
  if (!onPress) return <ListRowContent {...content} />;

  const { title, subtitle, value, tone = 'default' } = content;
  const chevron = tone === 'default' && (
    <Icon icon={ChevronRight} size={18} color="mutedForeground" />
  );
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className="active:bg-secondary"
    >
      <ListRowContent trailing={chevron} {...content} />
    </Pressable>
  );
}

export function ListRowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueMarker,
  trailing,
  tone,
}: ListRowContentProps): ReactNode {
  const canWrap = value !== undefined && value.length > MAX_SHORT_VALUE_LENGTH;
  return (
    <ListRowLayout
      leading={
        icon ? (
          <IconTile icon={icon} isDestructive={tone === 'destructive'} />
        ) : (
          leading
        )
      }
    >
      <View
        className={mergeClassNames(
          'flex-1 flex-row items-center justify-between gap-x-3 py-2.5',
          canWrap && 'flex-wrap',
        )}
      >
        <View className="shrink">
          <Text
            className={mergeClassNames(
              tone === 'action' && 'text-primary',
              tone === 'destructive' && 'text-destructive',
            )}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary">{subtitle}</Text>
          )}
        </View>
        {value !== undefined && (
          <View
            className={mergeClassNames(
              'flex-row items-center gap-2',
              canWrap && 'shrink',
            )}
          >
            {valueMarker}
            <Text className="shrink text-muted-foreground">{value}</Text>
          </View>
        )}
      </View>
      {trailing}
    </ListRowLayout>
  );
}

/** The frame of a row, for rows with content of their own. */
export function ListRowLayout({
  leading,
  children,
}: {
  leading?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3 pl-4">
      {leading}
      <View className="min-h-[53px] flex-1 flex-row items-center gap-2 border-t border-border pr-4">
        {children}
      </View>
    </View>
  );
}
