import type { ReactNode } from 'react';
import { SetupForm, SetupSkeleton } from '@/components/present/setup/SetupForm';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useStoredSelection } from '@/hooks/moment-selection/use-selection';
import { useEditableSetting } from '@/hooks/use-editable-setting';
import { SLIDESHOW_PREFERENCES } from '@/lib/present/slideshow-settings';

export function PresentSetupScreen(): ReactNode {
  const [selection, setSelection] = useStoredSelection('slideshowScope');
  const [preferences, setPreferences] = useEditableSetting(
    SLIDESHOW_PREFERENCES,
  );

  return (
    <Screen>
      <StackHeader title="Present" dismissKind="close" />
      {selection && preferences ? (
        <SetupForm
          selection={{ ...selection, isForPresent: true }}
          preferences={preferences}
          onSelectionChange={setSelection}
          onPreferencesChange={setPreferences}
        />
      ) : (
        <SetupSkeleton />
      )}
    </Screen>
  );
}
