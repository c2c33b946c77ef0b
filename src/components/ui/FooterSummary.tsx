import type { ReactNode } from 'react';
import { Text } from './Text';

interface FooterSummaryProps {
  children: string;
  /** Announces each change to a screen reader. */
  isLive?: boolean;
}

/** The line above a ScreenFooter's buttons. A footer does not scroll, so its scaling is capped. */
export function FooterSummary({
  children,
  isLive = false,
}: FooterSummaryProps): ReactNode {
  return (
    <Text
      variant="secondary"
      aria-live={isLive ? 'polite' : undefined}
      maxFontSizeMultiplier={1.4}
      className="text-center"
    >
      {children}
    </Text>
  );
}
