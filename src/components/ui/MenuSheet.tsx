import { partition } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { MenuTile } from './MenuTile';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Shown last, apart from the other items. */
  isDestructive?: boolean;
}

export interface MenuContent {
  /** Shown above the items, larger and with a description. */
  tiles?: { title: string; items: (MenuItem & { description: string })[] };
  itemsTitle?: string;
  /** A `false` entry is left out, so items can be written with `&&`. */
  items: (MenuItem | false)[];
}

interface MenuSheetProps extends MenuContent {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

export function MenuSheet({
  isOpen,
  title,
  ...props
}: MenuSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={props.onClose}>
      <MenuItems {...props} />
    </Sheet>
  );
}

/** Mounts on each opening, and runs one item: both taps of a double tap can precede the close. */
function MenuItems({
  tiles,
  itemsTitle,
  items,
  onClose,
}: MenuContent & { onClose: () => void }): ReactNode {
  const isChosenRef = useRef(false);
  const [destructiveItems, safeItems] = partition(
    items.filter(item => item !== false),
    item => item.isDestructive === true,
  );

  function chooseItem({ onPress }: MenuItem): void {
    if (isChosenRef.current) return;
    isChosenRef.current = true;
    onClose();
    onPress();
  }

  function renderRow(item: MenuItem): ReactNode {
    return (
      <ListRow
        key={item.title}
        title={item.title}
        subtitle={item.subtitle}
        icon={item.icon}
        tone={item.isDestructive ? 'destructive' : 'default'}
        // Beside tiles, each item leads to a screen and keeps its chevron.
        {...(!tiles && { trailing: null })}
        onPress={() => chooseItem(item)}
      />
    );
  }

  return (
    <>
      {tiles && (
        <View className="gap-2">
          <Text role="heading" variant="label" className="px-4">
            {tiles.title}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {tiles.items.map(item => (
              <MenuTile
                key={item.title}
                {...item}
                onPress={() => chooseItem(item)}
              />
            ))}
          </View>
        </View>
      )}
      {safeItems.length > 0 && (
        <ListGroup title={itemsTitle}>{safeItems.map(renderRow)}</ListGroup>
      )}
      {destructiveItems.length > 0 && (
        <ListGroup>{destructiveItems.map(renderRow)}</ListGroup>
      )}
    </>
  );
}
