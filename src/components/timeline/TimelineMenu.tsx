import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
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
      tiles={{
        title: 'Add to your story',
        items: [
          {
            title: 'Questions',
            description: 'Answer aloud or in writing',
            icon: Mic,
            onPress: () => navigation.navigate('Interview'),
          },
          {
            title: 'Add from your photos',
            description: 'Grouped into moments',
            icon: Images,
            onPress: () => navigation.navigate('PhotoImport'),
          },
        ],
      }}
      itemsTitle={hasMoments ? 'Make something' : undefined}
      items={[
        hasMoments && {
          title: 'Slideshow',
          icon: Play,
          onPress: () => navigation.navigate('PresentSetup'),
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
