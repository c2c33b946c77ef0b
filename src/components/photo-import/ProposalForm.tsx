import Calendar from 'lucide-react-native/icons/calendar';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  EMPTY_DATE_INPUT,
  parseDateInput,
  toDateInput,
  type DateInput,
} from '@/domain/date-input';
import type { DatePrecision } from '@/domain/dates';
import { MAX_TITLE_LENGTH } from '@/domain/moment';
import {
  getProposalTitle,
  type Proposal,
} from '@/domain/photo-import/proposal';
import { Button } from '../ui/Button';
import { DateField, PRECISION_OPTIONS } from '../ui/DateField';
import { ListGroup } from '../ui/ListGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { PhotoChooser } from './PhotoChooser';

interface ProposalFormProps {
  proposal: Proposal;
  photoLimit: number;
  /** Called for every valid change, so that closing the sheet loses nothing. */
  onChange: (proposal: Proposal) => void;
  /** Absent for the first proposal. */
  onMerge?: () => void;
  onDone: () => void;
}

export function ProposalForm({
  proposal,
  photoLimit,
  onChange,
  onMerge,
  onDone,
}: ProposalFormProps): ReactNode {
  const { dates } = proposal;
  // The sheet's portal renders a step late, which would move the caret of a field fed from outside it.
  const [customTitle, setCustomTitle] = useState(proposal.customTitle);
  const [precision, setPrecision] = useState<DatePrecision>(
    dates?.precision ?? 'year',
  );
  const [dateInput, setDateInput] = useState(
    dates ? toDateInput(dates.startDate, dates.precision) : EMPTY_DATE_INPUT,
  );
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { userMessage } = parseDateInput(dateInput, precision);

  function changeDate(input: DateInput, newPrecision: DatePrecision): void {
    setDateInput(input);
    setPrecision(newPrecision);
    const { date } = parseDateInput(input, newPrecision);
    if (date)
      onChange({
        ...proposal,
        dates: {
          startDate: date,
          endDate: null,
          precision: newPrecision,
          isApproximate: false,
        },
      });
  }

  return (
    <>
      <PhotoChooser
        proposal={proposal}
        photoLimit={photoLimit}
        onChange={onChange}
      />
      <TextField
        label="Title"
        placeholder={dates ? getProposalTitle(proposal) : 'Give it a title'}
        maxLength={MAX_TITLE_LENGTH}
        value={customTitle}
        onChangeText={text => {
          setCustomTitle(text);
          onChange({ ...proposal, customTitle: text });
        }}
      />
      <ListGroup>
        <View className="p-3">
          <SegmentedControl
            label="How exactly do you know the date?"
            options={PRECISION_OPTIONS}
            value={precision}
            onChange={value => changeDate(dateInput, value)}
          />
        </View>
        <DateField
          label="When"
          icon={Calendar}
          precision={precision}
          value={dateInput}
          errorMessage={isErrorShown ? userMessage : undefined}
          onChange={input => changeDate(input, precision)}
        />
      </ListGroup>
      <View className="gap-1">
        <Button
          label="Done"
          onPress={() => (userMessage ? setIsErrorShown(true) : onDone())}
        />
        {onMerge && (
          <Button
            label="Merge with the one above"
            icon={Merge}
            variant="text"
            size="compact"
            onPress={onMerge}
          />
        )}
      </View>
    </>
  );
}
