import type { Place } from '@/domain/place';

export const PLACES = {
  whitby: createLocatedPlace('Whitby, North Yorkshire', 54.486, -0.615),
  westPier: createLocatedPlace('West Pier, Whitby', 54.492, -0.613),
  sandsend: createLocatedPlace('Sandsend, North Yorkshire', 54.502, -0.672),
  lythe: createLocatedPlace('Lythe, North Yorkshire', 54.506, -0.695),
  goathland: createLocatedPlace('Goathland, North Yorkshire', 54.4, -0.72),
  scarborough: createLocatedPlace('Scarborough, North Yorkshire', 54.28, -0.4),
  york: createLocatedPlace('York, North Yorkshire', 53.96, -1.087),
  leeds: createLocatedPlace('Leeds, West Yorkshire', 53.797, -1.548),
  london: createLocatedPlace('London, England', 51.507, -0.128),
  edinburgh: createLocatedPlace('Edinburgh, Scotland', 55.953, -3.188),
  skye: createLocatedPlace('Isle of Skye, Scotland', 57.29, -6.17),
  grindelwald: createLocatedPlace('Grindelwald, Switzerland', 46.624, 8.041),
  lisbon: createLocatedPlace('Lisbon, Portugal', 38.722, -9.139),
  tromso: createLocatedPlace('Tromsø, Norway', 69.649, 18.956),
  dunedin: createLocatedPlace('Dunedin, New Zealand', -45.874, 170.504),
};

export function createTypedPlace(label: string): Place {
  return { label, lat: null, lng: null, source: 'typed' };
}

function createLocatedPlace(label: string, lat: number, lng: number): Place {
  return { label, lat, lng, source: 'search' };
}
