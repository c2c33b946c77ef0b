import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ActivityIndicator, Pressable, View } from 'react-native';
import type { PersonForm } from '@/domain/family/person-form';
import { usePickPortrait } from '@/hooks/family/use-pick-portrait';
import { useAdjustPhoto } from '@/hooks/photos/use-adjust-photo';
import { useCropPortrait } from '@/hooks/photos/use-crop-portrait';
import { useThemeColors } from '@/hooks/use-theme';
import { listPhotoSourceItems } from '../../photos/photo-source-items';
import { PhotoImage } from '../../photos/PhotoImage';
import { Icon } from '../../ui/Icon';
import { MenuSheet } from '../../ui/MenuSheet';

export function PortraitField(): ReactNode {
  const { field } = useController<PersonForm, 'portrait'>({ name: 'portrait' });
  const { pickPortrait, isPicking } = usePickPortrait(field.onChange);
  const personId = useWatch<PersonForm, 'id'>({ name: 'id' });
  const cropPortrait = useCropPortrait();
  const adjustPhoto = useAdjustPhoto();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const colors = useThemeColors();
  const portrait = isPicking ? null : field.value;
  return (
    <>
      <Pressable
        role="button"
        aria-label={field.value ? 'Change the photo' : 'Add a photo'}
        aria-busy={isPicking}
        disabled={isPicking}
        onPress={() => setIsMenuOpen(true)}
        className="h-20 w-20 active:opacity-70"
      >
        {portrait ? (
          <PhotoImage
            photo={portrait}
            size="thumbnail"
            isCompact
            className="flex-1 rounded-full"
          />
        ) : (
          <View className="flex-1 items-center justify-center rounded-full border border-dashed border-primary bg-card">
            {isPicking ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon icon={Camera} size={26} color="primary" />
            )}
          </View>
        )}
      </Pressable>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Portrait"
        items={[
          {
            title: 'Cut from a photo in the story',
            icon: Images,
            onPress: () => cropPortrait({ personId }, field.onChange),
          },
          ...listPhotoSourceItems(pickPortrait),
          portrait !== null && {
            title: 'Adjust',
            icon: Crop,
            onPress: () =>
              adjustPhoto(portrait, adjusted =>
                field.onChange({ ...portrait, adjusted }),
              ),
          },
          portrait !== null && {
            title: 'Remove the photo',
            icon: Trash,
            isDestructive: true,
            onPress: () => field.onChange(null),
          },
        ]}
      />
    </>
  );
}
