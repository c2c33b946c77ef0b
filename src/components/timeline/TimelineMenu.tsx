import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';

export function TimelineMenu({
  hasMoments,
}: {
  hasMoments: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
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
        ]}
      />
    </>
  );
}
