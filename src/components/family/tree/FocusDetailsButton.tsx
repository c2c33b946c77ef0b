import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Person } from '@/domain/person';
import type { DevicePhoto } from '@/domain/photo';
import { Text } from '../../ui/Text';
import { PersonAvatar } from '../PersonAvatar';

interface FocusDetailsButtonProps {
  person: Person;
  portrait: DevicePhoto | undefined;
  onPress: () => void;
}

/** The visible way to the focus's sheet, which a second tap or a long press also opens. */
export function FocusDetailsButton({
  person,
  portrait,
  onPress,
}: FocusDetailsButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`Details of ${person.name}`}
      onPress={() => onPress()}
      className="absolute bottom-0 left-4 h-11 flex-row items-center gap-2 rounded-full border border-border bg-card pl-[5px] pr-4 active:opacity-60"
    >
      <PersonAvatar person={person} portrait={portrait} size={32} />
      <Text
        maxFontSizeMultiplier={1.2}
        className="font-sans-semibold text-[14px] leading-[20px]"
      >
        Details
      </Text>
    </Pressable>
  );
}
