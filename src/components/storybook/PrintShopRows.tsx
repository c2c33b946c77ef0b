import { useState, type ReactNode } from 'react';
import {
  BLEED_STYLES,
  TRIM_SIZE_NAMES,
  TRIM_SIZES,
  type BleedStyle,
  type TrimSize,
} from '@/domain/print-shop';
import type { StorybookPreferences } from '@/domain/storybook';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const TRIM_SIZE_DESCRIPTIONS: Record<TrimSize, string> = {
  '6x9': 'Like a novel · 152 × 229 mm',
  '7x10': 'A little larger · 178 × 254 mm',
  '8.5x8.5': 'Square, like an album · 216 × 216 mm',
  '8.5x11': 'US Letter · 216 × 279 mm',
  a4: 'The tallest · 210 × 297 mm',
};

const SHOP_TEXTS: Record<BleedStyle, ChoiceText> = {
  allEdges: {
    title: 'Lulu and most others',
    subtitle: 'A spare edge on all four sides',
  },
  outerEdges: {
    title: 'Amazon KDP',
    subtitle: 'No spare edge beside the binding',
  },
};

interface ChoiceText {
  title: string;
  subtitle: string;
}

interface PrintShopRowsProps {
  preferences: StorybookPreferences;
  onChange: (changes: Partial<StorybookPreferences>) => void;
}

export function PrintShopRows({
  preferences,
  onChange,
}: PrintShopRowsProps): ReactNode {
  return (
    <>
      <ChoiceSheetRow
        title="Book size"
        footer="Choose the same size at the shop, which may call it the trim size. Not every size comes as a hardback, so look there first."
        values={TRIM_SIZES}
        selectedValue={preferences.trimSize}
        getText={trimSize => ({
          title: TRIM_SIZE_NAMES[trimSize],
          subtitle: TRIM_SIZE_DESCRIPTIONS[trimSize],
        })}
        onSelect={trimSize => onChange({ trimSize })}
      />
      <ChoiceSheetRow
        title="Shop"
        footer="Pages are printed a little too large and then trimmed, so that photos reach the edge. Shops call the spare edge “bleed”. If yours asks whether the file has it, say yes."
        values={BLEED_STYLES}
        selectedValue={preferences.bleedStyle}
        getText={bleedStyle => SHOP_TEXTS[bleedStyle]}
        onSelect={bleedStyle => onChange({ bleedStyle })}
      />
    </>
  );
}

interface ChoiceSheetRowProps<Value> {
  title: string;
  footer: string;
  values: readonly Value[];
  selectedValue: Value;
  getText: (value: Value) => ChoiceText;
  onSelect: (value: Value) => void;
}

function ChoiceSheetRow<Value extends string>({
  title,
  footer,
  values,
  selectedValue,
  getText,
  onSelect,
}: ChoiceSheetRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={getText(selectedValue).title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup footer={footer}>
          {values.map(value => (
            <ChoiceRow
              key={value}
              {...getText(value)}
              isSelected={value === selectedValue}
              onPress={() => {
                setIsOpen(false);
                onSelect(value);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
