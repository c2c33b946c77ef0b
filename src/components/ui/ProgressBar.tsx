import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from './class-names';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: 'primary' | 'premium';
}

export function ProgressBar({
  label,
  progress,
  tone = 'primary',
}: ProgressBarProps): ReactNode {
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  const isPremium = tone === 'premium';
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={mergeClassNames(
        'h-1.5 w-full overflow-hidden rounded-full',
        isPremium ? 'bg-premium-foreground/20' : 'bg-primary/20',
      )}
    >
      <View
        className={mergeClassNames(
          'h-full rounded-full',
          isPremium ? 'bg-premium-foreground' : 'bg-primary',
        )}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
