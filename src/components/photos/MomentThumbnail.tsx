import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentDetails } from '@/domain/moment';
import { useCategoryColor } from '@/hooks/use-theme';
import { PhotoImage } from './PhotoImage';
import { mergeClassNames } from '../ui/class-names';
import { Icon } from '../ui/Icon';

interface MomentThumbnailProps {
  /** Absent while it loads. */
  moment: MomentDetails | null | undefined;
  /** Gives the size and the shape. */
  className: string;
}

/** A moment's first photo, or without one a quill on its category's color. */
export function MomentThumbnail({
  moment,
  className,
}: MomentThumbnailProps): ReactNode {
  const backgroundColor = useCategoryColor(moment?.category?.color);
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
      className={mergeClassNames('items-center justify-center', className)}
      style={{ backgroundColor }}
    >
      <Icon icon={Feather} color="card" />
    </View>
  );
}
