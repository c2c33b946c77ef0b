import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { skipPastCapacity } from '@/domain/relatives/choices';
import { countNewMoments, hasContent } from '@/domain/relatives/plan-moments';
import {
  describeMomentLimit,
  summarizeChoices,
} from '@/domain/relatives/receive-text';
import type { ReceiveReview } from '@/hooks/relatives/use-receive-review';
import { useIsSettled } from '@/hooks/use-is-settled';
import { requestPremium } from '@/stores/premium-store';
import { Button } from '../ui/Button';
import { FooterSummary } from '../ui/FooterSummary';
import { ScreenFooter } from '../ui/Screen';

export function MomentsFooter({
  review: { plan, target, choices, setChoices },
  onContinue,
}: {
  review: ReceiveReview;
  onContinue: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const capacity = target.capacities.moments;
  const isOverLimit = countNewMoments(plan.moments) > capacity;
  // The button that saves takes the position of "Keep what fits".
  const isSettled = useIsSettled(Number(isOverLimit));

  if (plan.moments.every(({ arrival }) => arrival.status === 'present')) {
    return (
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <FooterSummary isLive>
        {isOverLimit
          ? describeMomentLimit(capacity)
          : summarizeChoices(plan.moments)}
      </FooterSummary>
      {isOverLimit ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Keep what fits"
            variant="secondary"
            className="grow px-3"
            onPress={() =>
              setChoices(skipPastCapacity(choices, plan.moments, capacity))
            }
          />
          <Button
            label="See Premium"
            className="grow px-3"
            onPress={() => void requestPremium('moments')}
          />
        </View>
      ) : (
        <Button
          label={plan.people.length > 0 ? 'Continue' : 'Add to the story'}
          isDisabled={!isSettled || !plan.moments.some(hasContent)}
          onPress={onContinue}
        />
      )}
    </ScreenFooter>
  );
}
