import type { ReactNode } from 'react';
import { SetupForm, SetupSkeleton } from '@/components/present/setup/SetupForm';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { getScopeName, WHOLE_STORY } from '@/domain/present/scope';
import { useCategories } from '@/hooks/categories/use-categories';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useEditableSetting } from '@/hooks/use-editable-setting';
import {
  getScopeSetting,
  SLIDESHOW_PREFERENCES,
} from '@/lib/present/slideshow-settings';

export function PresentSetupScreen(): ReactNode {
  const story = useActiveStory();
  const categories = useCategories();
  const [scope, setScope] = useEditableSetting(getScopeSetting(story.id));
  const [preferences, setPreferences] = useEditableSetting(
    SLIDESHOW_PREFERENCES,
  );
  const scopeName = scope && categories && getScopeName(scope, categories);

  return (
    <Screen>
      <StackHeader title="Present" dismissKind="close" />
      {scope && categories && preferences ? (
        <SetupForm
          // A remembered category has no name once it is deleted.
          scope={scopeName === undefined ? WHOLE_STORY : scope}
          scopeName={scopeName}
          preferences={preferences}
          onScopeChange={setScope}
          onPreferencesChange={setPreferences}
        />
      ) : (
        <SetupSkeleton />
      )}
    </Screen>
  );
}
