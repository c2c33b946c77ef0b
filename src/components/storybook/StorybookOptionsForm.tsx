import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCoverText } from '@/domain/storybook';
import { formatCount, joinDetails } from '@/domain/text';
import type { StorybookOptionsState } from '@/hooks/storybook/use-storybook-options';
import { CoverPicker } from '../covers/CoverPicker';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

const PAPER_SIZES = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
] as const;

const QUALITIES = [
  {
    value: 'print',
    icon: Printer,
    title: 'Print quality',
    subtitle: 'The sharpest photos, in a large file',
  },
  {
    value: 'email',
    icon: Mail,
    title: 'Small enough to email',
    subtitle: 'Best for reading on a screen',
  },
] as const;

type StorybookOptionsFormProps = StorybookOptionsState & {
  storyName: string;
  onSubmit: () => void;
};

export function StorybookOptionsForm({
  storyName,
  options,
  summary,
  changeOptions,
  onSubmit,
}: StorybookOptionsFormProps): ReactNode {
  const { momentCount, privateMomentCount, personCount, subtitle } = summary;
  const isEmpty = momentCount + personCount === 0;
  if (isEmpty && privateMomentCount === 0) return <NothingToPrint />;

  const contents = joinDetails([
    formatCount(momentCount, 'moment'),
    personCount > 0
      ? `a family tree of ${formatCount(personCount, 'person', 'people')}`
      : null,
  ]);
  return (
    <>
      <ScreenBody>
        <CoverPicker
          value={options.coverStyle}
          onChange={coverStyle => changeOptions({ coverStyle })}
          previewText={getCoverText(storyName, subtitle)}
          reservedHeight={480}
        />
        <ListGroup>
          <View className="p-3">
            <SegmentedControl
              label="Paper size"
              options={PAPER_SIZES}
              value={options.paperSize}
              onChange={paperSize => changeOptions({ paperSize })}
            />
          </View>
          {QUALITIES.map(({ value, ...row }) => (
            <ChoiceRow
              key={value}
              {...row}
              isSelected={options.quality === value}
              onPress={() => changeOptions({ quality: value })}
            />
          ))}
          {privateMomentCount > 0 && (
            <SwitchRow
              icon={Lock}
              title="Include Private moments"
              subtitle={`${formatCount(privateMomentCount, 'moment')}, for this book only`}
              isOn={options.includesPrivate}
              onChange={includesPrivate => changeOptions({ includesPrivate })}
            />
          )}
        </ListGroup>
      </ScreenBody>
      <ScreenFooter>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {isEmpty
            ? 'Every moment is Private. Include them to make a book.'
            : contents}
        </Text>
        <Button
          label="Make my storybook"
          icon={BookOpen}
          isDisabled={isEmpty}
          onPress={onSubmit}
        />
      </ScreenFooter>
    </>
  );
}

function NothingToPrint(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        icon={BookOpen}
        title="Nothing to print yet"
        message="Add a moment or two, and Heartwood will turn them into a book to print or send."
      >
        <Button
          label="Go to the Timeline"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true })
          }
        />
      </EmptyState>
    </ScreenBody>
  );
}
