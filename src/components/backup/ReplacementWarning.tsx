import type { ReactNode } from 'react';
import { useHasCloud } from '@/hooks/sync/use-sync';
import { Text } from '../ui/Text';

export function ReplacementWarning(): ReactNode {
  if (!useHasCloud()) return null;
  return (
    <Text
      aria-live="polite"
      maxFontSizeMultiplier={1.4}
      className="text-center"
    >
      This replaces it on every phone that shares your cloud.
    </Text>
  );
}
