import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPossessive } from '@/domain/family/subject';
import type { Period } from '@/domain/search/dates/period';
import { useSubjectName } from '@/hooks/family/use-people';
import { Callout } from '../ui/Callout';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

interface DateFilterProps {
  period: Period;
  onRemove: () => void;
}

/** Shows the date that was understood from the query. */
export function DateFilter({ period, onRemove }: DateFilterProps): ReactNode {
  return (
    <View className="-my-2 gap-2">
      <View className="flex-row">
        <Chip
          label={period.label}
          accessibilityLabel={`Remove the date: ${period.label}`}
          leading={<Icon icon={CalendarDays} size={16} color="primary" />}
          trailing={<Icon icon={X} size={16} color="mutedForeground" />}
          onPress={onRemove}
        />
      </View>
      {period.intervals.length === 0 && <MissingBirthCallout />}
    </View>
  );
}

function MissingBirthCallout(): ReactNode {
  const possessive = formatPossessive(useSubjectName());
  return (
    <Callout
      icon={Cake}
      message={`To search by age, add ${possessive} date of birth in the Family tab.`}
    />
  );
}
