import NativePlaceSearch from 'heartwood-native/src/NativePlaceSearch';
import { Platform } from 'react-native';
import { z } from 'zod';
import { coordinatesSchema } from '@/domain/schemas/place';
import type { PlaceSearch } from '@/services/place-search';

export const placeSearch: PlaceSearch = {
  providerName: Platform.OS === 'ios' ? 'Apple' : 'Google',
  suggestPlaces: async text =>
    z
      .array(coordinatesSchema.extend({ label: z.string() }))
      .parse(await NativePlaceSearch.suggestPlaces(text)),
};
