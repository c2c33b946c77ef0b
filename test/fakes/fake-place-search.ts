import type { PlaceSearch } from '@/services/place-search';

const SUGGESTIONS = [
  { label: 'Whitby, North Yorkshire', lat: 54.486, lng: -0.615 },
  { label: 'Whitstable, Kent', lat: 51.361, lng: 1.026 },
  { label: 'Lisbon, Portugal', lat: 38.722, lng: -9.139 },
];

export class FakePlaceSearch implements PlaceSearch {
  readonly providerName = 'Apple';
  isOffline = false;
  receivedTexts: string[] = [];

  async suggestPlaces(text: string) {
    this.receivedTexts.push(text);
    if (this.isOffline) throw new Error('the network is unreachable');
    return SUGGESTIONS.filter(({ label }) => label.startsWith(text));
  }
}
