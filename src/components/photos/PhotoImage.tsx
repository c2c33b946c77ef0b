import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoSize, PhotoStatus } from '@/domain/photo';
import { useServices } from '@/hooks/use-services';
import { getPhotoUri } from '@/lib/photos/photo-files';
import { mergeClassNames } from '../ui/class-names';
import { OverlayLabel } from './OverlayLabel';

interface PhotoImageProps {
  photo: { id: string; blurhash: string; status?: PhotoStatus };
  /** Lists use `thumbnail`. */
  size: PhotoSize;
  fit?: 'cover' | 'contain';
  /** Leaves the word out of the badge, for a photo too small to hold it. */
  isCompact?: boolean;
  /** Gives the size and the shape. */
  className: string;
}

/** A stored photo. Without its file, it shows its blurhash and a badge. */
export function PhotoImage({
  photo,
  size,
  fit = 'cover',
  isCompact = false,
  className,
}: PhotoImageProps): ReactNode {
  const { fileSystem, BlurhashView } = useServices();
  // A recycled list cell gets another photo, and a download changes the status.
  const loadKey = `${photo.id}:${photo.status ?? 'local'}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string>();
  const isUnavailable = failedLoadKey === loadKey || photo.status === 'missing';

  return (
    <View
      className={mergeClassNames(
        'items-center justify-center overflow-hidden',
        className,
      )}
    >
      {(fit === 'cover' || isUnavailable) && (
        <BlurhashView blurhash={photo.blurhash} />
      )}
      {isUnavailable ? (
        <UnavailableBadge
          isDownloading={photo.status === 'downloading'}
          isCompact={isCompact}
        />
      ) : (
        <Image
          key={loadKey}
          testID={`photo-${size}`}
          source={{ uri: getPhotoUri(fileSystem, photo.id, size) }}
          resizeMode={fit}
          accessibilityIgnoresInvertColors
          onError={() => setFailedLoadKey(loadKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function UnavailableBadge({
  isDownloading,
  isCompact,
}: {
  isDownloading: boolean;
  isCompact: boolean;
}): ReactNode {
  const label = isDownloading ? 'Downloading' : 'Missing';
  return (
    <View role="img" accessible aria-label={`Photo ${label.toLowerCase()}`}>
      <OverlayLabel
        icon={isDownloading ? CloudDownload : ImageOff}
        text={isCompact ? undefined : label}
      />
    </View>
  );
}
