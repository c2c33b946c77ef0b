import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import type { Place } from '@/domain/place';
import { suggestPlaces } from '@/lib/map/suggest-places';
import { useServices } from '../use-services';

const DEBOUNCE_DELAY_MS = 350;
const MIN_TEXT_LENGTH = 2;

export type SuggestionStatus =
  'idle' | 'loading' | 'found' | 'notFound' | 'unavailable';

/** The last reply stays on the screen until the one for `text` arrives. */
export function usePlaceSuggestions(text: string): {
  status: SuggestionStatus;
  places: Place[];
} {
  const services = useServices();
  const isEnabled = text.length >= MIN_TEXT_LENGTH;
  const { data: places } = useQuery({
    // A late reply belongs to an old key, so it is never shown.
    queryKey: ['placeSuggestions', text],
    // Further typing aborts `signal`, which ends the delay before anything is sent.
    queryFn: async ({ signal }) => {
      await delay(DEBOUNCE_DELAY_MS, { signal });
      return suggestPlaces(services, text);
    },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (!isEnabled) return { status: 'idle', places: [] };
  if (places === undefined) return { status: 'loading', places: [] };
  if (places === null) return { status: 'unavailable', places: [] };
  return { status: places.length > 0 ? 'found' : 'notFound', places };
}
