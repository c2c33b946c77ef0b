import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { getInitial } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { useScheme } from '@/hooks/use-theme';
import { getAvatarColors } from '@/theme/avatar-colors';
import { MIN_FONT_SIZE } from '@/theme/fonts';
import { PhotoImage } from '../photos/PhotoImage';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';

interface PersonAvatarProps {
  person: Pick<Person, 'name' | 'isPlaceholder'>;
  portrait?: ComponentProps<typeof PhotoImage>['photo'] | null;
  /** The diameter. */
  size: number;
}

/** A portrait, or the person's initial. Screen readers skip it for the name beside it. */
export function PersonAvatar({
  person,
  portrait,
  size,
}: PersonAvatarProps): ReactNode {
  const { backgroundColor, color } = getAvatarColors(person.name, useScheme());
  const { isPlaceholder } = person;
  const fontSize = Math.max(size * 0.42, MIN_FONT_SIZE);
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-full',
        isPlaceholder &&
          'border border-dashed border-muted-foreground bg-background',
      )}
      style={[
        { width: size, height: size },
        !isPlaceholder && { backgroundColor },
      ]}
    >
      {portrait ? (
        <PhotoImage
          photo={portrait}
          size="thumbnail"
          isCompact
          className="h-full w-full"
        />
      ) : (
        <Text
          maxFontSizeMultiplier={1}
          className="font-serif-semibold"
          style={{ color, fontSize, lineHeight: fontSize * 1.43 }}
        >
          {getInitial(person)}
        </Text>
      )}
    </View>
  );
}
