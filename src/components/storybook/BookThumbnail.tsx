import type { ReactNode } from 'react';
import type { MomentPhoto } from '@/lib/storybook/book-moments';
import { PhotoImage } from '../photos/PhotoImage';

interface BookThumbnailProps {
  photo: MomentPhoto;
  /** Gives the size and the shape. The default suits a list row. */
  className?: string;
}

export function BookThumbnail({
  photo,
  className = 'h-10 w-10 rounded-lg',
}: BookThumbnailProps): ReactNode {
  return (
    <PhotoImage
      photo={{ ...photo, id: photo.imageId }}
      size="thumbnail"
      isCompact
      className={className}
    />
  );
}
