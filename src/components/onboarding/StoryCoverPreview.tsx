import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FLOATING_SHADOW } from '@/theme/effects';
import { CoverCard } from '../covers/CoverCard';

/** The size of a cover at scale 1. */
const COVER_SIZE = { width: 350, height: 460 };
/** The height of the rest of the sign-in screen. */
const RESERVED_HEIGHT = 390;

export function StoryCoverPreview({
  storyName,
}: {
  storyName: string;
}): ReactNode {
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const scale = clamp(freeHeight / COVER_SIZE.height, 0.26, 0.6);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-field"
      style={{
        ...FLOATING_SHADOW,
        width: COVER_SIZE.width * scale,
        height: COVER_SIZE.height * scale,
      }}
    >
      <CoverCard
        coverStyle="forestBrass"
        eyebrow="A life in moments"
        title={storyName}
        scale={scale}
      />
    </View>
  );
}
