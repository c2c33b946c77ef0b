import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ColorToken } from '@/theme/colors';
import { mergeClassNames } from './class-names';
import { Icon } from './Icon';

const getIconButtonClassName = cva(
  'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
  {
    variants: {
      variant: {
        outline: 'border border-border bg-card',
        overlay: 'bg-overlay/60',
        plain: '',
      },
    },
  },
);

const ICON_COLORS = {
  outline: 'foreground',
  overlay: 'overlayForeground',
  plain: 'mutedForeground',
} satisfies Record<string, ColorToken>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `overlay` is for a button on top of a photo. */
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  isDisabled = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        getIconButtonClassName({ variant }),
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
    </Pressable>
  );
}
