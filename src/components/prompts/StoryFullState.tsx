import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FREE_LIMITS } from '@/domain/limits';
import { useSubjectPossessive } from '@/hooks/family/use-people';
import { requestPremium } from '@/stores/premium-store';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from '../ui/Screen';

export function StoryFullState(): ReactNode {
  const possessive = upperFirst(useSubjectPossessive());
  return (
    <ScreenBody>
      <EmptyState
        title={`${possessive} story is full`}
        message={`Each answer becomes a moment, and a free story holds ${FREE_LIMITS.moments}. Premium makes room for every answer. You can still tell more about any moment you have.`}
      >
        <Button
          label="See Premium"
          onPress={() => void requestPremium('moments')}
        />
      </EmptyState>
    </ScreenBody>
  );
}
