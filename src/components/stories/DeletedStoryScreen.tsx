import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import type { Story } from '@/domain/story';
import { useDeletedStory } from '@/hooks/stories/use-deleted-story';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody } from '../ui/Screen';

export function DeletedStoryScreen({ story }: { story: Story }): ReactNode {
  const { replacement, restoreStory, closeStory } = useDeletedStory(story);
  useAndroidBackButton(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  const isReplaced = replacement !== null;
  const cause = isReplaced ? 'replaced with a backup' : 'deleted';
  return (
    <View className="absolute inset-0">
      <Screen>
        <ScreenBody>
          {replacement !== undefined && (
            <EmptyState
              icon={isReplaced ? ArchiveRestore : Trash}
              title={`This story was ${isReplaced ? 'replaced' : 'deleted'}`}
              message={`“${story.name}” was ${cause} on another phone, and is now in Recently deleted. Keep it, and it comes back on every phone, with anything you were typing here.`}
            >
              <Button label="Keep this story" onPress={restoreStory} />
              <Button
                label={
                  isReplaced ? 'Open the restored story' : 'Leave it deleted'
                }
                variant="secondary"
                onPress={closeStory}
              />
            </EmptyState>
          )}
        </ScreenBody>
      </Screen>
    </View>
  );
}
