import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageStyle } from 'react-native';
import type { AttachmentStatus } from '@/domain/attachment';
import type { PhotoSize } from '@/domain/photo';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import { useIsPhotoDownloaded } from '@/hooks/sync/use-sync';
import { useServices } from '@/hooks/use-services';
import { getPhotoUri } from '@/lib/photos/photo-files';
import { mergeClassNames } from '../ui/class-names';
import { OverlayLabel } from './OverlayLabel';

type ShownImage = Omit<StoredImage, 'checksums'> & {
  status?: AttachmentStatus;
};

interface PhotoImageProps {
  /** Its adjusted version is shown where it has one. */
  photo: ShownImage & { adjusted?: ShownImage | null };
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
  const image = getShownImage(photo);
  const { fileSystem, BlurhashView } = useServices();
  // `status` stays `downloading` until both sizes have arrived.
  const isDownloaded = useIsPhotoDownloaded(image.id, size);
  const fileStatus = isDownloaded ? 'downloaded' : (image.status ?? 'local');
  // A failed load is retried when the file arrives, or a recycled list cell gets another photo.
  const loadKey = `${image.id}:${fileStatus}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string>();
  const isUnavailable = failedLoadKey === loadKey || image.status === 'missing';

  return (
    <View
      className={mergeClassNames(
        'items-center justify-center overflow-hidden',
        className,
      )}
    >
      {(fit === 'cover' || isUnavailable) && (
        <BlurhashView blurhash={image.blurhash} />
      )}
      {isUnavailable ? (
        <UnavailableBadge
          isDownloading={image.status === 'downloading'}
          isCompact={isCompact}
        />
      ) : (
        <Image
          key={loadKey}
          testID={`photo-${size}`}
          source={{ uri: getPhotoUri(fileSystem, image.id, size) }}
          resizeMode={fit}
          accessibilityIgnoresInvertColors
          onError={() => setFailedLoadKey(loadKey)}
          style={
            fit === 'cover'
              ? getCoverStyle(image.width / image.height)
              : StyleSheet.absoluteFill
          }
        />
      )}
    </View>
  );
}

/** Crops an upright photo mostly from below, because its faces are near the top. */
function getCoverStyle(aspectRatio: number): ImageStyle {
  if (aspectRatio >= 1) return StyleSheet.absoluteFill;
  return {
    position: 'absolute',
    left: 0,
    width: '100%',
    minHeight: '100%',
    aspectRatio,
    top: '15%',
    transform: [{ translateY: '-15%' }],
  };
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
