import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStatusBarStyle } from '@/hooks/use-theme';
import { mergeClassNames } from '../ui/class-names';
import { IconButton } from '../ui/IconButton';

export const TOOLBAR_HEIGHT = 60;

/** Back and Edit, floating over the photo or on a solid bar once it has scrolled away. */
export function DetailToolbar({
  momentId,
  isOverPhoto,
}: {
  momentId: string;
  isOverPhoto: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const themeStatusBarStyle = useStatusBarStyle();
  const { top, left, right } = useSafeAreaInsets();
  const variant = isOverPhoto ? 'overlay' : 'outline';
  const statusBarStyle = isOverPhoto ? 'light' : themeStatusBarStyle;

  useEffect(() => {
    navigation.setOptions({ statusBarStyle });
  }, [navigation, statusBarStyle]);

  return (
    <View
      pointerEvents="box-none"
      className={mergeClassNames(
        'absolute inset-x-0 top-0',
        !isOverPhoto && 'bg-background',
      )}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View
        pointerEvents="box-none"
        className="flex-row items-center justify-between px-4"
        style={{ height: TOOLBAR_HEIGHT }}
      >
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant={variant}
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon={Pencil}
          label="Edit"
          variant={variant}
          onPress={() => navigation.navigate('MomentEditor', { momentId })}
        />
      </View>
    </View>
  );
}
