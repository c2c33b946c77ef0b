import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { formatCount } from '@/domain/text';
import { useServices } from '@/hooks/use-services';
import { OverlayLabel } from '../photos/OverlayLabel';

/** The first photo large, with the moment's others beside it. */
export function SharedPhotoGrid({ paths }: { paths: string[] }): ReactNode {
  const [firstPath, ...otherPaths] = paths;
  const label = formatCount(paths.length, 'photo');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="aspect-[3/2] max-h-[340px] w-full flex-row gap-0.5"
    >
      <View className="flex-[2]">{firstPath && <Tile path={firstPath} />}</View>
      {otherPaths.length > 0 && (
        <>
          <View className="flex-1 gap-0.5">
            {otherPaths.map(path => (
              <Tile key={path} path={path} />
            ))}
          </View>
          <View className="absolute bottom-3 left-3">
            <OverlayLabel icon={Images} text={label} />
          </View>
        </>
      )}
    </View>
  );
}

function Tile({ path }: { path: string }): ReactNode {
  const { fileSystem } = useServices();
  return (
    <View className="flex-1 bg-secondary">
      <Image
        source={{ uri: fileSystem.toUri(path) }}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
