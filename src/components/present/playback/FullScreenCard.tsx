import type { ReactNode } from 'react';
import type { CoverStyle } from '@/domain/cover-style';
import { useStage } from '@/hooks/present/use-stage';
import { CoverCard, type CoverText } from '../../covers/CoverCard';

export function FullScreenCard(
  props: CoverText & { coverStyle: CoverStyle },
): ReactNode {
  const { scale, insets } = useStage();
  return <CoverCard {...props} scale={scale} insets={insets} />;
}
