import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useWeeklyQuestion } from '@/hooks/prompts/use-weekly-question';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

export function WeeklyQuestionRows(): ReactNode {
  const { choice, hasAccess, setEnabled, openSystemSettings } =
    useWeeklyQuestion();
  const isDenied = hasAccess === false;
  return (
    <>
      <SwitchRow
        title="A weekly question"
        subtitle={
          isDenied ? 'Your phone is blocking it' : 'On Sunday afternoon'
        }
        icon={Bell}
        isOn={choice === 'on'}
        onChange={setEnabled}
      />
      {isDenied && (
        <ListRow
          title="Allow notifications"
          subtitle="In your phone’s Settings"
          icon={BellOff}
          tone="action"
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
