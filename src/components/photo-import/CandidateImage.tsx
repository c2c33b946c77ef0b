import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CandidatePhoto } from '@/domain/photo-import/proposal';
import { useServices } from '@/hooks/use-services';

export function CandidateImage({
  photo,
}: {
  photo: CandidatePhoto;
}): ReactNode {
  const { fileSystem } = useServices();
  return (
    <View className="aspect-square w-full overflow-hidden rounded-xl bg-secondary">
      <Image
        source={{ uri: fileSystem.toUri(photo.previewPath) }}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
