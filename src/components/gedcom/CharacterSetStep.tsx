import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import type { CharacterSetQuestion } from '@/lib/gedcom/character-set-question';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenBody } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';

const LIKELY_OPTION_COUNT = 3;

interface CharacterSetStepProps {
  question: CharacterSetQuestion;
  onChoose: (encoding: string) => void;
}

export function CharacterSetStep({
  question: { reason, options },
  onChoose,
}: CharacterSetStepProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shownOptions = showsAll
    ? options
    : options.slice(0, LIKELY_OPTION_COUNT);
  return (
    <ScreenBody>
      <StepIntro
        icon={Languages}
        title="Which spelling is right?"
        message={reason}
      />
      <ListGroup>
        {shownOptions.map(({ encoding, label, samples }) => (
          <ListRow
            key={encoding}
            title={samples.join('\n')}
            subtitle={label}
            onPress={() => onChoose(encoding)}
          />
        ))}
        {shownOptions.length < options.length && (
          <ListRow
            title="Show other spellings"
            tone="action"
            onPress={() => setShowsAll(true)}
          />
        )}
      </ListGroup>
    </ScreenBody>
  );
}
