import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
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
      <ListGroup>
        {items
          .filter(item => item !== false)
          .map(({ title, icon, onPress, isDestructive }) => (
            <ListRow
              key={title}
              title={title}
              icon={icon}
              tone={isDestructive ? 'destructive' : 'default'}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
