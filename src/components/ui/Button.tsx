import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useThemeColors } from '@/hooks/use-theme';
import type { ColorToken } from '@/theme/colors';
import { mergeClassNames } from './class-names';
import { Icon } from './Icon';
import { Text } from './Text';

const getButtonClassName = cva(
  'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-secondary',
        outline: 'border border-border bg-card',
        overlay: 'bg-overlay/60',
        destructive: 'bg-destructive',
        text: '',
        mutedText: '',
        destructiveText: '',
      },
      size: { regular: 'min-h-[54px] px-5', compact: 'min-h-11 px-4' },
    },
  },
);

const CONTENT_COLORS = {
  primary: 'primaryForeground',
  secondary: 'foreground',
  outline: 'foreground',
  overlay: 'overlayForeground',
  destructive: 'destructiveForeground',
  text: 'primary',
  mutedText: 'mutedForeground',
  destructiveText: 'destructive',
} satisfies Record<string, ColorToken>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const colorToken = CONTENT_COLORS[variant];
  const color = useThemeColors()[colorToken];
  const hasLargeText = useHasLargeText();
  // A regular button's large label needs the icon's width to stay on one line.
  const showsIcon = !isBusy && (size === 'compact' || !hasLargeText);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClassNames(
        getButtonClassName({ variant, size }),
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {showsIcon && icon && <Icon icon={icon} color={colorToken} />}
      <Text
        variant="button"
        // A compact button shares its row, as in a header.
        maxFontSizeMultiplier={size === 'compact' ? 1.4 : 2}
        className={mergeClassNames(
          'shrink text-center',
          size === 'compact' && 'text-[16px] leading-[22px]',
        )}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
