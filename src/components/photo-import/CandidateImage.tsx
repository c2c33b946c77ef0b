import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CandidatePhoto } from '@/domain/photo-import/proposal';
import { useServices } from '@/hooks/use-services';
import { mergeClassNames } from '../ui/class-names';

export function CandidateImage({
  photo,
  isWhole = false,
}: {
  photo: CandidatePhoto;
  /** Shows the photo large and uncropped, instead of as a square. */
  isWhole?: boolean;
}): ReactNode {
  const { fileSystem } = useServices();
  return (
    <View
      className={mergeClassNames(
        'w-full overflow-hidden rounded-xl bg-secondary',
        isWhole ? 'h-40' : 'aspect-square',
      )}
    >
      <Image
        source={{ uri: fileSystem.toUri(photo.previewPath) }}
        resizeMode={isWhole ? 'contain' : 'cover'}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
