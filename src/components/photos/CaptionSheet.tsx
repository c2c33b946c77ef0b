import { useState, type ReactNode } from 'react';
import { getCaptionError, MAX_CAPTION_LENGTH } from '@/domain/caption';
import { Button } from '../ui/Button';
import { CharacterCount } from '../ui/CharacterCount';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface CaptionFormProps {
  initialCaption: string;
  /** Called for each keystroke, with the text trimmed and on one line. */
  onChange: (caption: string) => void;
  /** Called for Done and for a dismissal, so both keep what was typed. */
  onClose: () => void;
}

export function CaptionSheet({
  isOpen,
  ...props
}: CaptionFormProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={props.onClose}
      title="Caption"
      hasCloseButton={false}
    >
      <CaptionForm {...props} />
    </Sheet>
  );
}

/** Holds the text inside the sheet: a value from outside its portal arrives late and moves the cursor. */
function CaptionForm({
  initialCaption,
  onChange,
  onClose,
}: CaptionFormProps): ReactNode {
  const [text, setText] = useState(initialCaption);
  // A `maxLength` would silently truncate pasted text.
  const errorMessage = getCaptionError(text);
  return (
    <>
      <TextField
        label="Who or what is in it?"
        placeholder="Back row: Dad, Auntie Dot and me"
        variant="story"
        multiline
        textAlignVertical="top"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        errorMessage={errorMessage}
        value={text}
        onChangeText={newText => {
          setText(newText);
          onChange(newText.trim().replace(/\s+/g, ' '));
        }}
        onSubmitEditing={errorMessage ? undefined : onClose}
        className="min-h-[110px]"
      />
      <CharacterCount count={text.length} maxCount={MAX_CAPTION_LENGTH} />
      <Button
        label="Done"
        isDisabled={errorMessage !== undefined}
        onPress={onClose}
      />
    </>
  );
}
