import { NavigationContext } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { findOpenStory } from '@/lib/stories/open-story';
import { useMeaningSearch } from '@/hooks/search/use-search';
import { ActiveStoryContext } from '@/hooks/stories/use-active-story';
import { ServicesContext } from '@/hooks/use-services';
import { FakeEmbedder } from '../fakes/fake-embedder';
import { createTestStory } from '../support/factories';

const FOCUSED_SCREEN = { isFocused: () => true, addListener: () => () => {} };

async function renderMeaningSearch(embedder: FakeEmbedder, input: string) {
  const services = { ...(await createTestStory()), embedder };
  const story = await services.database.read(findOpenStory);
  const queryClient = new QueryClient();
  return renderHook(useMeaningSearch, {
    initialProps: input,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ActiveStoryContext value={story}>
            <NavigationContext value={FOCUSED_SCREEN}>
              {children}
            </NavigationContext>
          </ActiveStoryContext>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
}

it('useMeaningSearch does not run for a superseded input', async () => {
  const embedder = new FakeEmbedder({});
  const { result, rerender } = await renderMeaningSearch(embedder, 'pic');

  // Only microtasks have run since the render, so no timer has fired.
  rerender('picnic');

  await waitFor(() => expect(result.current?.input).toBe('picnic'));
  expect(embedder.embeddedTexts).toEqual(['picnic']);
});
