import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StorybookPreferences } from '@/domain/storybook';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { PrintShopRows } from './PrintShopRows';

const OUTPUTS = [
  {
    value: 'print',
    icon: Printer,
    title: 'Printing at home',
    subtitle: 'The sharpest photos, in one file',
  },
  {
    value: 'email',
    icon: Mail,
    title: 'Sending by email',
    subtitle: 'A small file to read on a screen',
  },
  {
    value: 'printShop',
    icon: Store,
    title: 'A print shop',
    subtitle: 'Files for a bound book',
  },
] as const;

const PAPER_SIZES = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
] as const;

interface OutputChoicesProps {
  preferences: StorybookPreferences;
  onChange: (changes: Partial<StorybookPreferences>) => void;
}

export function OutputChoices({
  preferences,
  onChange,
}: OutputChoicesProps): ReactNode {
  return (
    <>
      <ListGroup title="What is it for?">
        {OUTPUTS.map(({ value, ...row }) => (
          <ChoiceRow
            key={value}
            {...row}
            isSelected={preferences.quality === value}
            onPress={() => onChange({ quality: value })}
          />
        ))}
      </ListGroup>
      {preferences.quality === 'printShop' ? (
        <ListGroup footer="A shop takes two files: first the inside pages, then a cover in the size that it gives you. You upload them yourself. Heartwood contacts no shop.">
          <PrintShopRows preferences={preferences} onChange={onChange} />
        </ListGroup>
      ) : (
        <ListGroup title="Paper size">
          <View className="p-3">
            <SegmentedControl
              label="Paper size"
              options={PAPER_SIZES}
              value={preferences.paperSize}
              onChange={paperSize => onChange({ paperSize })}
            />
          </View>
        </ListGroup>
      )}
    </>
  );
}
