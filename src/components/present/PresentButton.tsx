import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/IconButton';

export function PresentButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Play}
      label="Present"
      onPress={() => navigation.navigate('PresentSetup')}
    />
  );
}
