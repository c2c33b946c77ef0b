import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { formatLanguage } from '@/domain/recording/languages';
import { useSpokenLanguage } from '@/hooks/recording/use-transcription';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Renders nothing on a phone that cannot transcribe. */
export function SpokenLanguageButton(): ReactNode {
  const { language, choices, chooseLanguage } = useSpokenLanguage();
  const [isOpen, setIsOpen] = useState(false);
  if (choices.length === 0) return null;
  return (
    <>
      <Button
        label={
          language
            ? `Spoken in ${formatLanguage(language)}`
            : 'Choose the spoken language'
        }
        icon={Languages}
        variant="text"
        size="compact"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Spoken language"
      >
        <Text variant="secondary">
          Your words are written out on this phone. It may need to download a
          language first.
        </Text>
        <ListGroup>
          {choices.map(choice => (
            <ChoiceRow
              key={choice}
              title={formatLanguage(choice)}
              isSelected={choice === language}
              onPress={() => {
                chooseLanguage(choice);
                setIsOpen(false);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
