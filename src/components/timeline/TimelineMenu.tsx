import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactNode } from 'react';
import { MoreMenu } from '../ui/MoreMenu';

export function TimelineMenu({
  hasMoments,
}: {
  hasMoments: boolean;
}): ReactNode {
  const navigation = useNavigation();

  return (
    <MoreMenu
      title="Your story"
      items={[
        {
          title: 'Add from your photos',
          icon: Images,
          onPress: () => navigation.navigate('PhotoImport'),
        },
        {
          title: 'Questions',
          icon: MessageCircleQuestionMark,
          onPress: () => navigation.navigate('Prompts'),
        },
        hasMoments && {
          title: 'Make a storybook',
          icon: BookOpen,
          onPress: () => navigation.navigate('Storybook'),
        },
        hasMoments && {
          title: 'Map of my life',
          icon: MapIcon,
          onPress: () => navigation.navigate('LifeMap'),
        },
        {
          title: 'Edit categories',
          icon: Bookmark,
          onPress: () => navigation.navigate('Categories'),
        },
      ]}
    />
  );
}
