import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentDetails } from '@/domain/moment';
import { useCategoryColor } from '@/hooks/use-theme';
import { PhotoImage } from './PhotoImage';
import { mergeClassNames } from '../ui/class-names';

interface MomentThumbnailProps {
  /** Absent while it loads. */
  moment: MomentDetails | null | undefined;
  /** Gives the size and the shape. */
  className: string;
}

/** A moment's first photo, or without one a quill on a tint of its category's color. */
export function MomentThumbnail({
  moment,
  className,
}: MomentThumbnailProps): ReactNode {
  const color = useCategoryColor(moment?.category?.color);
  const photo = moment?.photos[0];
  if (photo)
    return (
      <PhotoImage
        photo={photo}
        size="thumbnail"
        isCompact
        className={className}
      />
    );
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center overflow-hidden bg-card',
        className,
      )}
    >
      <View
        className="absolute inset-0 opacity-15"
        style={{ backgroundColor: color }}
      />
      <Feather aria-hidden color={color} size={22} />
    </View>
  );
}
