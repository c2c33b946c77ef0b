import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { isPrivate, type MomentDetails } from '@/domain/moment';
import { getPlaceLabel } from '@/domain/place';
import { joinDetails } from '@/domain/text';

interface MomentButtonProps {
  moment: MomentDetails;
  /** Appended to the accessibility label. */
  statusLabels?: string[];
  testID?: string;
  className: string;
  children: ReactNode;
}

export function formatDateAndCategory(moment: MomentDetails): string {
  return joinDetails([formatMomentDate(moment), moment.category?.name]);
}

/** Opens the moment. A card, a line and a tile read the same to a screen reader. */
export function MomentButton({
  moment,
  statusLabels = [],
  testID = 'moment-card',
  ...props
}: MomentButtonProps): ReactNode {
  const navigation = useNavigation();
  const labelParts = [
    moment.title,
    formatDateAndCategory(moment),
    getPlaceLabel(moment.place),
    isPrivate(moment) && 'Private',
    ...statusLabels,
  ];
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('MomentDetail', { momentId: moment.id })
      }
      {...props}
    />
  );
}
