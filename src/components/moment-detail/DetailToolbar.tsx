import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Moment } from '@/domain/moment';
import { useStatusBarStyle } from '@/hooks/use-theme';
import { Button } from '../ui/Button';
import { mergeClassNames } from '../ui/class-names';
import { IconButton } from '../ui/IconButton';
import { MomentMenu } from './MomentMenu';

export const TOOLBAR_HEIGHT = 60;

/** Back, Edit and More, floating over the photo or on a solid bar once it has scrolled away. */
export function DetailToolbar({
  moment,
  isOverPhoto,
}: {
  moment: Moment;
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
        className="flex-row items-center gap-2 px-4"
        style={{ height: TOOLBAR_HEIGHT }}
      >
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant={variant}
          onPress={() => navigation.goBack()}
        />
        <Button
          icon={Pencil}
          label="Edit"
          variant={variant}
          size="compact"
          className="ml-auto gap-1.5 px-3"
          onPress={() =>
            navigation.navigate('MomentEditor', { momentId: moment.id })
          }
        />
        <MomentMenu moment={moment} variant={variant} />
      </View>
    </View>
  );
}
