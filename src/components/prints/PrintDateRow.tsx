import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import {
  FormProvider,
  useController,
  useFormContext,
  useWatch,
} from 'react-hook-form';
import { Keyboard, Pressable, View } from 'react-native';
import { parseDateInput } from '@/domain/date-input';
import type { MomentForm } from '@/domain/moment-form';
import { formatFormDates } from '@/domain/prints/print-form';
import { DateFields } from '../moment-editor/DateFields';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow, ListRowLayout } from '../ui/ListRow';
import { NumberInput } from '../ui/NumberInput';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** A year is typed in the row. Any other date is given in a sheet, with the editor's fields. */
export function PrintDateRow(): ReactNode {
  const form = useFormContext<MomentForm>();
  const [startDate, endDate, precision, isApproximate, isSeasonal] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate', 'precision', 'isApproximate', 'isSeasonal'],
  });
  const dates = { startDate, endDate, precision, isApproximate, isSeasonal };
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      {precision === 'year' && !endDate ? (
        <YearRow isApproximate={isApproximate} onMore={openSheet} />
      ) : (
        <ListRow
          icon={Calendar}
          title={formatFormDates(dates) ?? 'Finish the date'}
          onPress={openSheet}
        />
      )}
      <Sheet isOpen={isOpen} onClose={closeSheet} title="When was it taken?">
        <FormProvider {...form}>
          <DateFields />
        </FormProvider>
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

function YearRow({
  isApproximate,
  onMore,
}: {
  isApproximate: boolean;
  onMore: () => void;
}): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<MomentForm, 'startDate'>({ name: 'startDate' });

  function changeYear(year: string): void {
    onChange({ ...value, year });
    // The keyboard would cover Next print.
    if (parseDateInput({ ...value, year }, 'year').date) Keyboard.dismiss();
  }

  return (
    <View>
      <ListRowLayout leading={<IconTile icon={Calendar} />}>
        <Text maxFontSizeMultiplier={1.4}>
          {isApproximate ? 'About' : 'In'}
        </Text>
        <NumberInput
          ref={ref}
          label="Year"
          placeholder="Year"
          maxLength={4}
          value={value.year}
          onChangeText={changeYear}
          className="my-1 w-[72px]"
        />
        <Pressable
          role="button"
          aria-label="More: a guess, a season or a day"
          onPress={() => onMore()}
          className="min-h-11 flex-1 flex-row items-center justify-end gap-1 active:opacity-60"
        >
          <Text variant="secondary" maxFontSizeMultiplier={1.4}>
            More
          </Text>
          <Icon icon={ChevronRight} size={18} color="mutedForeground" />
        </Pressable>
      </ListRowLayout>
      {error && (
        <View className="pb-3 pl-[58px] pr-4">
          <FieldError message={error.message} />
        </View>
      )}
    </View>
  );
}
