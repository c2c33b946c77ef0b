import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { WelcomePrints } from '@/components/onboarding/WelcomePrints';
import { OpenedFileCallout } from '@/components/relatives/OpenedFileCallout';
import { StoryNameForm } from '@/components/stories/StoryNameForm';
import { Button } from '@/components/ui/Button';
import { useDeletedItemCount } from '@/hooks/recently-deleted/use-deleted-items';
import { useCreateStory } from '@/hooks/stories/use-stories';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { ACCOUNT } from '@/lib/account/account';
import type { StackScreenProps } from '@/navigation/routes';

export function WelcomeScreen({
  navigation,
}: StackScreenProps<'Welcome'>): ReactNode {
  const { provider } = useServices().authenticator;
  const account = useSetting(ACCOUNT);
  const creation = useCreateStory();
  const isCreating = creation.isPending || creation.isSuccess;

  function startStory(storyName: string): void {
    if (provider && !account) {
      navigation.navigate('SignIn', { storyName, provider });
    } else {
      creation.mutate(storyName);
    }
  }

  return (
    <OnboardingLayout
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
      illustration={<WelcomePrints />}
      title={'Every life is worth\u00A0telling'}
      message={
        'Your moments, your family, your book. Kept\u00A0on\u00A0your phone and in your own cloud.'
      }
    >
      <OpenedFileCallout />
      <StoryNameForm
        submitLabel="Start new story"
        isBusy={isCreating}
        onSubmit={startStory}
        renderFooter={skipName => (
          <OtherActions isDisabled={isCreating} onSkip={skipName} />
        )}
      />
    </OnboardingLayout>
  );
}

function OtherActions({
  isDisabled,
  onSkip,
}: {
  isDisabled: boolean;
  onSkip: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const deletedStoryCount = useDeletedItemCount();
  return (
    <>
      <Button
        label="Restore from backup file"
        variant="text"
        size="compact"
        className="mt-1"
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Restore')}
      />
      {deletedStoryCount > 0 && (
        <Button
          label="Bring back a deleted story"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      )}
      <Button
        label="Skip"
        variant="mutedText"
        size="compact"
        isDisabled={isDisabled}
        onPress={onSkip}
      />
    </>
  );
}
