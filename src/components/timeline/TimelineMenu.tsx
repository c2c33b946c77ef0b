import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';

export function TimelineMenu(): ReactNode {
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
            title: 'Make a storybook',
            icon: BookOpen,
            onPress: () => navigation.navigate('Storybook'),
          },
          {
            title: 'Map of my life',
            icon: MapIcon,
            onPress: () => navigation.navigate('LifeMap'),
          },
        ]}
      />
    </>
  );
}
