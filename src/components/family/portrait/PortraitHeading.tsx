import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatKinship } from '@/domain/family/people-list';
import { formatOtherNames } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { joinDetails } from '@/domain/text';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { fitFontSize } from '@/theme/fit-font-size';
import { Text } from '../../ui/Text';
import { PersonAvatar } from '../PersonAvatar';

const NAME_FONT_SIZE = 30;
const MAX_NAME_FONT_SCALE = 1.4;
const SCREEN_PADDING = 20;

export function PortraitHeading({
  family,
  person,
}: {
  family: FamilyDetails;
  person: Person;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const avatarSize = useIsShortWindow() ? 96 : 128;
  const fontSize = fitFontSize(
    person.name,
    NAME_FONT_SIZE * Math.min(fontScale, MAX_NAME_FONT_SCALE),
    width - 2 * SCREEN_PADDING,
  );
  const details = joinDetails([
    formatOtherNames(person),
    formatKinship(family, person),
  ]);
  return (
    <View className="-mt-2 items-center gap-0.5">
      <PersonAvatar
        person={person}
        portrait={family.portraits[person.id]}
        size={avatarSize}
      />
      <Text
        role="heading"
        variant="screenTitle"
        allowFontScaling={false}
        className="mt-2 max-w-full text-center"
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {person.name}
      </Text>
      {details !== '' && (
        <Text className="text-center text-muted-foreground">{details}</Text>
      )}
    </View>
  );
}
