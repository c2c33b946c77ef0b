import type { Spec } from 'heartwood-native/src/NativePlaceSearch';
import { z } from 'zod';
import { defineAsyncMethod, NativeError } from '../native-method';

/** Follows PlaceSearchModule.swift and PlaceSearchModule.kt. */
export class FakePlaceSearch {
  places = [{ label: 'Whitby, England', lat: 54.486, lng: -0.615 }];
  isReachable = true;

  readonly module: Spec = {
    suggestPlaces: defineAsyncMethod([z.string().min(1)], text => {
      if (!this.isReachable) {
        throw new NativeError('EUNSPECIFIED', 'the geocoder is unreachable');
      }
      return this.places.filter(({ label }) =>
        label.toLowerCase().includes(text.toLowerCase()),
      );
    }),
  };
}
