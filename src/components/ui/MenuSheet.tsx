import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** A `false` entry is left out, so items can be written with `&&`. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <MenuRows items={items} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

/** Mounts on each opening, and runs one item: both taps of a double tap can precede the close. */
function MenuRows({
  items,
  onClose,
}: Pick<MenuSheetProps, 'items' | 'onClose'>): ReactNode {
  const isChosenRef = useRef(false);

  function chooseItem({ onPress }: MenuItem): void {
    if (isChosenRef.current) return;
    isChosenRef.current = true;
    onClose();
    onPress();
  }

  return (
    <ListGroup>
      {items
        .filter(item => item !== false)
        .map(item => (
          <ListRow
            key={item.title}
            title={item.title}
            icon={item.icon}
            tone={item.isDestructive ? 'destructive' : 'default'}
            trailing={null}
            onPress={() => chooseItem(item)}
          />
        ))}
    </ListGroup>
  );
}
