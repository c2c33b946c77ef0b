import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { fitSize } from '@/domain/adjustment/adjustment-geometry';
import type { Size } from '@/domain/geometry';
import { useTabBarBottom } from '@/hooks/use-bottom-clearance';
import { useIsLandscapePhone } from '@/hooks/use-is-landscape-phone';
import { mergeClassNames } from '../ui/class-names';

interface PhotoViewportProps {
  imageSize: Size;
  renderPhoto: (size: Size) => ReactNode;
  /** The controls. */
  children: ReactNode;
}

/** Centers a photo in the space that its controls leave. */
export function PhotoViewport({
  imageSize,
  renderPhoto,
  children,
}: PhotoViewportProps): ReactNode {
  const [bounds, setBounds] = useState<Size>();
  const size = bounds && fitSize(imageSize, bounds);
  const isLandscape = useIsLandscapePhone();
  return (
    <View
      className={mergeClassNames('flex-1', isLandscape && 'flex-row')}
      style={{ paddingBottom: useTabBarBottom() }}
    >
      {/* The margin keeps crop handles clear of Android's back gesture. */}
      <View
        onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
        className="mx-6 my-4 flex-1 select-none items-center justify-center"
      >
        {size && (
          <View className="absolute" style={size}>
            {renderPhoto(size)}
          </View>
        )}
      </View>
      <View
        className={mergeClassNames(
          'justify-center gap-4 px-4',
          isLandscape && 'w-[320px]',
        )}
      >
        {children}
      </View>
    </View>
  );
}
