import Calendar from 'lucide-react-native/icons/calendar';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Merge from 'lucide-react-native/icons/merge';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';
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
  moveStartDate,
  type Proposal,
} from '@/domain/photo-import/proposal';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { ListGroup } from '../ui/ListGroup';
import { PrecisionRow } from '../ui/PrecisionRow';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { PhotoChooser } from './PhotoChooser';

interface ProposalFormProps {
  proposal: Proposal;
  photoLimit: number;
  doneLabel: string;
  /** Called for every valid change, so that closing the sheet loses nothing. */
  onChange: (proposal: Proposal) => void;
  /** Absent for the first proposal. */
  onMerge?: () => void;
  onUndoMerge: () => void;
  onSplit: () => void;
  onScanPrints?: () => void;
  onDone: () => void;
}

export function ProposalForm({
  proposal,
  photoLimit,
  doneLabel,
  onChange,
  onMerge,
  onUndoMerge,
  onSplit,
  onScanPrints,
  onDone,
}: ProposalFormProps): ReactNode {
  const { dates } = proposal;
  const [initialDates] = useState(dates);
  // The sheet's portal renders a step late, which would move the caret of a field fed from outside it.
  const [customTitle, setCustomTitle] = useState(proposal.customTitle);
  const [precision, setPrecision] = useState(initialDates?.precision ?? 'year');
  const [dateInput, setDateInput] = useState(
    initialDates
      ? toDateInput(initialDates.startDate, initialDates.precision)
      : EMPTY_DATE_INPUT,
  );
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { userMessage } = parseDateInput(dateInput, precision);

  function changeDate(input: DateInput, newPrecision: DatePrecision): void {
    setDateInput(input);
    setPrecision(newPrecision);
    const { date } = parseDateInput(input, newPrecision);
    if (!date) return;
    onChange({
      ...proposal,
      dates: moveStartDate(initialDates, date, newPrecision),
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
        placeholder={
          proposal.dates ? getProposalTitle(proposal) : 'Give it a title'
        }
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        value={customTitle}
        onChangeText={text => {
          setCustomTitle(text);
          onChange({ ...proposal, customTitle: text });
        }}
      />
      <ListGroup>
        <PrecisionRow
          value={precision}
          onChange={value => changeDate(dateInput, value)}
        />
        <DateField
          label="When"
          icon={Calendar}
          precision={precision}
          value={dateInput}
          errorMessage={isErrorShown ? userMessage : undefined}
          onChange={input => changeDate(input, precision)}
        />
        {dates && initialDates?.isApproximate && (
          <SwitchRow
            icon={EqualApproximately}
            title="It’s a guess"
            isOn={dates.isApproximate}
            onChange={isApproximate =>
              onChange({ ...proposal, dates: { ...dates, isApproximate } })
            }
          />
        )}
      </ListGroup>
      <View className="gap-1">
        <Button
          label={doneLabel}
          onPress={() => (userMessage ? setIsErrorShown(true) : onDone())}
        />
        {onScanPrints && (
          <Button
            label="These are old prints"
            icon={ScanLine}
            variant="text"
            size="compact"
            onPress={onScanPrints}
          />
        )}
        {proposal.mergedFrom && (
          <Button
            label="Undo the merge"
            icon={Undo2}
            variant="text"
            size="compact"
            onPress={onUndoMerge}
          />
        )}
        {proposal.photos.length > 1 && (
          <Button
            label="Split into two moments"
            icon={Split}
            variant="text"
            size="compact"
            onPress={onSplit}
          />
        )}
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
