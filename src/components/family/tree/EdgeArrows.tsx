import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Edge } from '@/domain/family/tree-camera';
import { mergeClassNames } from '../../ui/class-names';
import { Icon } from '../../ui/Icon';

const ARROWS = {
  left: {
    icon: ChevronLeft,
    label: 'More to the left',
    className: 'left-0 top-1/2 -mt-[22px] items-start',
  },
  right: {
    icon: ChevronRight,
    label: 'More to the right',
    className: 'right-0 top-1/2 -mt-[22px] items-end',
  },
  top: {
    icon: ChevronUp,
    label: 'More above',
    className: 'left-1/2 top-0 -ml-[22px] justify-start',
  },
  bottom: {
    icon: ChevronDown,
    label: 'More below',
    className: 'bottom-0 left-1/2 -ml-[22px] justify-end',
  },
} satisfies Record<Edge, unknown>;

interface EdgeArrowsProps {
  edges: Edge[];
  onPress: (edge: Edge) => void;
}

/** Faint arrows toward the parts of the tree that are off screen. Pressing one goes there. */
export function EdgeArrows({ edges, onPress }: EdgeArrowsProps): ReactNode {
  return edges.map(edge => (
    <Pressable
      key={edge}
      role="button"
      aria-label={ARROWS[edge].label}
      onPress={() => onPress(edge)}
      className={mergeClassNames(
        'absolute h-11 w-11 items-center justify-center opacity-80 active:opacity-100',
        ARROWS[edge].className,
      )}
    >
      <Icon icon={ARROWS[edge].icon} size={20} color="mutedForeground" />
    </Pressable>
  ));
}
