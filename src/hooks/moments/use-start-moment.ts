import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import type { MomentPreset } from '@/domain/moment-form';
import { assertCanAdd } from '@/lib/premium/entitlement';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Opens the editor on a new moment, offering Premium first when the story is full. */
export function useStartMoment(): (preset?: MomentPreset) => void {
  const { database } = useServices();
  const { id: storyId } = useActiveStory();
  const navigation = useNavigation();

  const { mutate } = useMutation({
    mutationFn: (preset: MomentPreset | undefined) =>
      runWithPremiumOffer(async () => {
        await database.read(connection =>
          assertCanAdd(connection, storyId, 'moments'),
        );
        navigation.navigate('MomentEditor', { momentId: createUuid(), preset });
      }),
  });
  return preset => mutate(preset);
}
