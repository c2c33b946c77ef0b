import type { ReactNode } from 'react';
import { SignInButton } from '@/components/account/SignInButton';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { StoryCoverPreview } from '@/components/onboarding/StoryCoverPreview';
import { Button } from '@/components/ui/Button';
import { useSignIn } from '@/hooks/account/use-account';
import { useCreateStory } from '@/hooks/stories/use-stories';
import type { StackScreenProps } from '@/navigation/routes';

/** The last step of onboarding. Leaving it forward creates the story. */
export function SignInScreen({
  route,
  navigation,
}: StackScreenProps<'SignIn'>): ReactNode {
  const { storyName, provider } = route.params;
  const creation = useCreateStory();
  const signInMutation = useSignIn(() => creation.mutate(storyName));
  const isCreating = creation.isPending || creation.isSuccess;

  return (
    <OnboardingLayout
      onBack={() => navigation.goBack()}
      illustration={<StoryCoverPreview storyName={storyName} />}
      title="Make it yours"
      message="Signing in only fills in your name for the family tree. Everything works without it, and nothing is sent to us."
    >
      <SignInButton
        provider={provider}
        size="regular"
        isDisabled={isCreating || signInMutation.isPending}
        onPress={signInMutation.mutate}
      />
      <Button
        label="Later"
        variant="text"
        isDisabled={isCreating || signInMutation.isPending}
        onPress={() => creation.mutate(storyName)}
      />
    </OnboardingLayout>
  );
}
