import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, Pressable, View } from 'react-native';
import type { PersonForm } from '@/domain/family/person-form';
import { usePickPortrait } from '@/hooks/family/use-pick-portrait';
import { useThemeColors } from '@/hooks/use-theme';
import { PhotoImage } from '../../photos/PhotoImage';
import { Icon } from '../../ui/Icon';
import { MenuSheet } from '../../ui/MenuSheet';

export function PortraitField(): ReactNode {
  const { field } = useController<PersonForm, 'portrait'>({ name: 'portrait' });
  const { pickPortrait, isPicking } = usePickPortrait(field.onChange);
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
        onPress={() => (field.value ? setIsMenuOpen(true) : pickPortrait())}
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
        items={[
          {
            title: 'Choose another photo',
            icon: ImagePlus,
            onPress: pickPortrait,
          },
          {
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
