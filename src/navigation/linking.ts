import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Database } from '@/db/database';
import { findStoryOfMoment } from '@/db/repositories/stories';
import { parseMomentUrl } from '@/domain/search/moment-link';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useServices } from '@/hooks/use-services';
import { switchStory } from '@/lib/stories/manage-stories';
import { confirmAction } from '@/stores/confirmation-store';
import { showError } from '@/stores/notices';
import { isFileUrl, useOpenedUrlStore } from '@/stores/opened-url-store';

/** The moment to open. It is in a store because a change of story remounts the navigator. */
const useLinkStore = create<{
  target: { storyId: string; momentId: string } | null;
}>(() => ({ target: null }));

/** Keeps each URL that opens the app for `DeepLinkHandler`, which is absent during onboarding. */
export function useOpenedUrls(): void {
  const { linkSource } = useServices();
  useEffect(
    () => linkSource.subscribe(url => useOpenedUrlStore.setState({ url })),
    [linkSource],
  );
}

/** Follows `heartwood://moment/<id>`, and opens a relative's file. Render it after the navigator while a story is open. */
export function DeepLinkHandler(): null {
  const { database } = useServices();
  const { id: storyId } = useActiveStory();
  const navigation = useNavigation();
  const target = useLinkStore(state => state.target);
  const url = useOpenedUrlStore(state => state.url);

  useEffect(() => {
    if (url === null) return;
    useOpenedUrlStore.setState({ url: null });
    if (isFileUrl(url)) navigation.navigate('ReceiveMoments', { fileUrl: url });
    else followLink(database, storyId, url).catch(showError);
  }, [database, navigation, storyId, url]);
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
    await switchStory({ database }, story.id);
  }
  // The detail screen explains a moment that is deleted or unknown.
  useLinkStore.setState({
    target: { storyId: story?.id ?? activeStoryId, momentId },
  });
}
