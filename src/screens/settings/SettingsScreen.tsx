import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SignInRow } from '@/components/account/SignInRow';
import { AppLockRow } from '@/components/app-lock/AppLockRow';
import { BackupRows } from '@/components/backup/BackupRows';
import { CategoriesRow } from '@/components/categories/CategoriesRow';
import { FreeTierBanner } from '@/components/premium/FreeTierBanner';
import { PremiumRow } from '@/components/premium/PremiumRow';
import { WeeklyQuestionRows } from '@/components/prompts/WeeklyQuestionRows';
import { RecentlyDeletedRow } from '@/components/recently-deleted/RecentlyDeletedRow';
import { FoundPhotosCallout } from '@/components/recovery/FoundPhotosCallout';
import { FoundRecordingsCallout } from '@/components/recovery/FoundRecordingsCallout';
import { SystemSearchRow } from '@/components/search/SystemSearchRow';
import { SharesToReviewCallout } from '@/components/shared-photos/SharesToReviewCallout';
import { WaitingPhotosCallout } from '@/components/shared-photos/WaitingPhotosCallout';
import { StoryCard } from '@/components/stories/StoryCard';
import { StorybookRow } from '@/components/storybook/StorybookRow';
import { CloudRow } from '@/components/sync/CloudRow';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSubjectPossessive } from '@/hooks/family/use-people';
import { useActiveStory } from '@/hooks/stories/use-active-story';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const story = useActiveStory();
  const possessive = useSubjectPossessive();
  return (
    <Screen>
      <ScreenBody header={<TabHeader title="Settings" />}>
        <View className="gap-3">
          <StoryCard
            name={story.name}
            subtitle="Switch or add a story"
            trailing={
              <Icon icon={ChevronRight} size={18} color="mutedForeground" />
            }
            onPress={() => navigation.navigate('Stories')}
          />
          <FreeTierBanner />
          <SharesToReviewCallout />
          <WaitingPhotosCallout />
          <FoundPhotosCallout />
          <FoundRecordingsCallout />
        </View>
        <ListGroup title="Keeping it safe">
          <CloudRow />
          <BackupRows />
          <RecentlyDeletedRow />
        </ListGroup>
        <ListGroup title="Privacy">
          <AppLockRow />
          <SystemSearchRow />
        </ListGroup>
        <ListGroup title={upperFirst(`${possessive} story`)}>
          <CategoriesRow />
          <StorybookRow />
          <WeeklyQuestionRows />
        </ListGroup>
        <ListGroup title="Heartwood">
          <PremiumRow />
          <SignInRow />
          <ListRow
            title="About and privacy"
            icon={Info}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
