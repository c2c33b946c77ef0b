import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { BackupPhoto } from '@/domain/backup/manifest';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import { useReceivedThumbnail } from '@/hooks/relatives/use-received-thumbnail';
import { useServices } from '@/hooks/use-services';
import type { ReceivedFile } from '@/lib/relatives/read-received-file';

/** A photo that is still inside the received file. */
export function ArrivalThumbnail({
  file,
  photo,
}: {
  file: ReceivedFile;
  photo: BackupPhoto;
}): ReactNode {
  const { BlurhashView } = useServices();
  const { id, blurhash } = getShownImage<StoredImage>(photo);
  const uri = useReceivedThumbnail(file, id);
  return (
    <View className="h-[60px] w-[60px] overflow-hidden rounded-field">
      <BlurhashView blurhash={blurhash} />
      {uri !== undefined && (
        <Image
          key={uri}
          source={{ uri }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
