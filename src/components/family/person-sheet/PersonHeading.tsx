import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { describeRelative } from '@/domain/family/people-list';
import type { Person } from '@/domain/person';
import { joinDetails } from '@/domain/text';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { fitFontSize } from '@/theme/fit-font-size';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { PersonAvatar } from '../PersonAvatar';

const NAME_FONT_SIZE = 24;
const MAX_NAME_FONT_SCALE = 1.4;
/** The width of the sheet's padding, the button and the gaps. */
const RESERVED_WIDTH = 116;
const MIN_REGULAR_WIDTH = 360;

interface PersonHeadingProps {
  family: FamilyDetails;
  person: Person;
  onEdit: () => void;
}

export function PersonHeading({
  family,
  person,
  onEdit,
}: PersonHeadingProps): ReactNode {
  const detailParts = describeRelative(family, person);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const details = isNarrow ? detailParts.join('\n') : joinDetails(detailParts);
  const avatarSize = isNarrow ? 56 : 76;
  const fontSize = fitFontSize(
    person.name,
    NAME_FONT_SIZE * Math.min(fontScale, MAX_NAME_FONT_SCALE),
    width - RESERVED_WIDTH - avatarSize,
  );
  return (
    <View className="flex-row items-center gap-4">
      <PersonAvatar
        person={person}
        portrait={family.portraits[person.id]}
        size={avatarSize}
      />
      <View className="flex-1 items-start gap-0.5">
        <Text
          role="heading"
          variant="heading"
          allowFontScaling={false}
          className="max-w-full"
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {person.name}
        </Text>
        {details !== '' && <Text variant="secondary">{details}</Text>}
        {Boolean(person.listLabel) && (
          <View className="mt-1 max-w-full rounded-xl bg-accent px-2.5 py-0.5">
            <Text className="font-sans-semibold text-[13px] leading-[19px] text-accent-foreground">
              {person.listLabel}
            </Text>
          </View>
        )}
      </View>
      <IconButton
        icon={Pencil}
        label={`Edit ${person.name}`}
        onPress={onEdit}
      />
    </View>
  );
}
