import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useWeeklyQuestion } from '@/hooks/prompts/use-weekly-question';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Shown until the user decides. After a yes, it shows the outcome. */
export function WeeklyQuestionOffer(): ReactNode {
  const { choice, hasAccess, setEnabled, openSystemSettings } =
    useWeeklyQuestion();
  const [isAccepted, setIsAccepted] = useState(false);

  function acceptOffer(): void {
    setIsAccepted(true);
    setEnabled(true);
  }

  if (choice === 'undecided') {
    return (
      <Callout
        icon={Bell}
        title="A question every week?"
        message="One reminder, on Sunday afternoon. It never shows a name or a word from the story."
      >
        <Button
          label="Yes, please"
          variant="text"
          size="compact"
          onPress={acceptOffer}
        />
        <Button
          label="No, thanks"
          variant="mutedText"
          size="compact"
          onPress={() => setEnabled(false)}
        />
      </Callout>
    );
  }
  if (!isAccepted || hasAccess === undefined) return null;
  return hasAccess ? (
    <Callout
      icon={Bell}
      title="See you on Sunday"
      message="You can turn the reminder off in Settings."
    />
  ) : (
    <Callout
      icon={BellOff}
      title="Heartwood can’t remind you yet"
      message="Allow its notifications in your phone’s Settings, then come back."
    >
      <Button
        label="Open Settings"
        variant="text"
        size="compact"
        onPress={openSystemSettings}
      />
    </Callout>
  );
}
