import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { formatCount } from '@/domain/text';
import { useFoundPhotos } from '@/hooks/recovery/use-found-photos';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function FoundPhotosCallout(): ReactNode {
  const navigation = useNavigation();
  const photoCount = useFoundPhotos()?.length ?? 0;
  if (photoCount === 0) return null;
  return (
    <Callout
      icon={Images}
      title={`${formatCount(photoCount, 'photo is', 'photos are')} in no story`}
      message="When your story couldn’t be read, every photo was kept on this phone."
    >
      <Button
        label="See what was kept"
        variant="text"
        size="compact"
        onPress={() => navigation.navigate('FoundPhotos')}
      />
    </Callout>
  );
}
