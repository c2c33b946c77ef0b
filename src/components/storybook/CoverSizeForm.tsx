import BookOpen from 'lucide-react-native/icons/book-open';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { FormProvider, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import {
  suggestPaperbackSize,
  type CoverInterior,
  type CoverSize,
} from '@/domain/cover-size';
import type { CoverSizeInput } from '@/domain/cover-size-form';
import { formatLength, type LengthUnit } from '@/domain/length';
import { describePrintOrder } from '@/domain/print-order';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormTextField } from '../ui/FormTextField';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

const UNITS = [
  { value: 'in', label: 'Inches' },
  { value: 'mm', label: 'Millimetres' },
] as const;

const FIELDS = [
  { name: 'width', label: 'Total width' },
  { name: 'height', label: 'Total height' },
  { name: 'spineWidth', label: 'Spine width' },
] as const;

interface CoverSizeFormProps {
  form: UseFormReturn<CoverSizeInput, unknown, CoverSize>;
  interior: CoverInterior;
  onSubmit: (size: CoverSize) => void;
}

export function CoverSizeForm({
  form,
  interior,
  onSubmit,
}: CoverSizeFormProps): ReactNode {
  const unit = useWatch({ control: form.control, name: 'unit' });
  const suggestion = formatSize(suggestPaperbackSize(interior), unit);
  const pagesText = describePrintOrder({
    ...interior,
    pageCounts: [interior.pageCount],
  });

  function changeUnit(nextUnit: LengthUnit): void {
    form.setValue('unit', nextUnit);
    form.clearErrors();
  }

  return (
    <>
      <ScreenBody>
        <View className="gap-2">
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            What size does your shop ask for?
          </Text>
          <Text className="text-muted-foreground">
            The shop shows these figures when it asks for the cover of your{' '}
            {pagesText}.
          </Text>
        </View>
        <SegmentedControl
          label="Unit"
          options={UNITS}
          value={unit}
          onChange={changeUnit}
        />
        <FormProvider {...form}>
          {FIELDS.map(field => (
            <FormTextField<CoverSizeInput>
              key={field.name}
              {...field}
              keyboardType="decimal-pad"
            />
          ))}
        </FormProvider>
        <Callout
          icon={Ruler}
          message={`A paperback of this length is usually ${suggestion.width} × ${suggestion.height} ${unit}, with a spine of ${suggestion.spineWidth} ${unit}. If your shop says otherwise, go by the shop.`}
        >
          <Button
            label="Use these figures"
            variant="text"
            size="compact"
            onPress={() => form.reset(suggestion)}
          />
        </Callout>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Make the cover"
          icon={BookOpen}
          onPress={() => void form.handleSubmit(onSubmit)()}
        />
      </ScreenFooter>
    </>
  );
}

function formatSize(size: CoverSize, unit: LengthUnit): CoverSizeInput {
  return {
    unit,
    width: formatLength(size.width, unit),
    height: formatLength(size.height, unit),
    spineWidth: formatLength(size.spineWidth, unit),
  };
}
