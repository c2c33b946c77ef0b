import type { ReactNode } from 'react';
import type { CoverStyle } from '@/domain/cover-style';
import type { BookCoverText } from '@/domain/storybook';
import { useStage } from '@/hooks/present/use-stage';
import { CoverCard } from '../../covers/CoverCard';

export function FullScreenCard(
  props: BookCoverText & { coverStyle: CoverStyle },
): ReactNode {
  const { scale, insets } = useStage();
  return <CoverCard {...props} scale={scale} insets={insets} />;
}
