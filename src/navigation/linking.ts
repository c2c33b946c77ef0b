import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Connection, Database } from '@/db/database';
import { findMoment } from '@/db/repositories/moments';
import { findStory, setActiveStory } from '@/db/repositories/stories';
import { parseMomentUrl } from '@/domain/search/moment-link';
import type { Story } from '@/domain/story';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useServices } from '@/hooks/use-services';
import { confirmAction } from '@/stores/confirmation-store';
import { showError } from '@/stores/notices';

/** The moment to open. It is in a store because a change of story remounts the navigator. */
const useLinkStore = create<{
  target: { storyId: string; momentId: string } | null;
}>(() => ({ target: null }));

/** Follows `heartwood://moment/<id>`. Render it after the navigator while a story is open. */
export function DeepLinkHandler(): null {
  const { database, linkSource } = useServices();
  const { id: storyId } = useActiveStory();
  const navigation = useNavigation();
  const target = useLinkStore(state => state.target);

  useEffect(
    () =>
      linkSource.subscribe(url => {
        followLink(database, storyId, url).catch(showError);
      }),
    [database, linkSource, storyId],
  );
  useEffect(() => {
    if (target?.storyId !== storyId) return;
    useLinkStore.setState({ target: null });
    navigation.navigate('MomentDetail', { momentId: target.momentId });
  }, [navigation, storyId, target]);
  return null;
}

async function followLink(
  database: Database,
  activeStoryId: string,
  url: string,
): Promise<void> {
  const momentId = parseMomentUrl(url);
  if (momentId === null) return;
  const story = await database.read(connection =>
    findStoryOfMoment(connection, momentId),
  );
  if (story && story.id !== activeStoryId) {
    const isConfirmed = await confirmAction({
      title: 'Open another story?',
      message: `This moment is in “${story.name}”. You can switch back in Settings.`,
      confirmLabel: 'Open that story',
    });
    if (!isConfirmed) return;
    await database.write(transaction => setActiveStory(transaction, story.id));
  }
  // The detail screen explains a moment that is deleted or unknown.
  useLinkStore.setState({
    target: { storyId: story?.id ?? activeStoryId, momentId },
  });
}

async function findStoryOfMoment(
  connection: Connection,
  momentId: string,
): Promise<Story | null> {
  const moment = await findMoment(connection, momentId);
  return moment && findStory(connection, moment.storyId);
}
