import NativePlaceSearch from 'heartwood-native/src/NativePlaceSearch';
import { Platform } from 'react-native';
import { z } from 'zod';
import { coordinatesSchema } from '@/domain/place';
import type { PlaceSearch } from '@/services/place-search';

const suggestionsSchema = z.array(
  coordinatesSchema.extend({ label: z.string() }),
);

export const placeSearch: PlaceSearch = {
  providerName: Platform.OS === 'ios' ? 'Apple' : 'Google',
  suggestPlaces: async text =>
    suggestionsSchema.parse(await NativePlaceSearch.suggestPlaces(text)),
};
