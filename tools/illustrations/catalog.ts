import { PALETTES, type Palette } from './palettes';
import { drawPortrait, SITTERS } from './portraits';
import * as coast from './scenes/coast';
import * as countryside from './scenes/countryside';
import * as home from './scenes/home';
import * as occasions from './scenes/occasions';
import * as town from './scenes/town';
import * as travel from './scenes/travel';
import type { Markup } from './svg';

export interface Format {
  viewBox: string;
  width: number;
  height: number;
  /** Relative to the project's root. */
  outputDirectory: string;
}

export interface Illustration {
  format: Format;
  layers: Markup[];
}

const DEMO_DIRECTORY = 'dev/demo/illustrations';

const WIDE: Format = {
  viewBox: '0 0 800 600',
  width: 1600,
  height: 1200,
  outputDirectory: DEMO_DIRECTORY,
};
const TALL: Format = {
  viewBox: '0 0 600 800',
  width: 1200,
  height: 1600,
  outputDirectory: DEMO_DIRECTORY,
};
const AVATAR: Format = {
  viewBox: '0 0 200 200',
  width: 480,
  height: 480,
  outputDirectory: DEMO_DIRECTORY,
};
const WELCOME: Format = {
  viewBox: '0 50 600 733',
  width: 540,
  height: 660,
  outputDirectory: 'src/components/onboarding/images',
};

/** By file name, without the extension. */
export const ILLUSTRATIONS: Record<string, Illustration> = {
  'welcome-1931': compose(WELCOME, home.drawFamilyOutsideHouse, PALETTES.sepia),
  'welcome-1979': compose(WELCOME, coast.drawCoupleAtSunset, PALETTES.dusk),
  'welcome-2014': compose(WELCOME, home.drawNewBaby, PALETTES.twentyTens),
  'old-family-photograph': compose(
    TALL,
    home.drawFamilyOutsideHouse,
    PALETTES.sepia,
  ),
  harbour: compose(WIDE, coast.drawHarbour, PALETTES.fifties),
  'harbour-steps': compose(TALL, coast.drawHarbourSteps, PALETTES.fifties),
  beach: compose(WIDE, coast.drawBeach, PALETTES.sixties),
  pier: compose(WIDE, coast.drawPier, PALETTES.sixties),
  kitchen: compose(WIDE, home.drawKitchen, PALETTES.fifties),
  piano: compose(WIDE, home.drawPiano, PALETTES.sixties),
  'couple-at-sunset': compose(TALL, coast.drawCoupleAtSunset, PALETTES.dusk),
  cradle: compose(WIDE, home.drawCradle, PALETTES.eighties),
  'new-baby': compose(TALL, home.drawNewBaby, PALETTES.twentyTens),
  'harbour-at-dusk': compose(WIDE, coast.drawHarbour, PALETTES.dusk),
  'cable-car': compose(TALL, travel.drawCableCar, PALETTES.nineties),
  'summer-bouquet': compose(TALL, occasions.drawBouquet, {
    ...PALETTES.twentyTens,
    accent: '#C23B62',
  }),
  'cradle-in-summer': compose(WIDE, home.drawCradle, PALETTES.twentyTwenties),
  cottage: compose(WIDE, home.drawCottage, PALETTES.twentyTwenties),
  fair: compose(WIDE, occasions.drawFair, PALETTES.sixties),
  dance: compose(WIDE, occasions.drawDance, PALETTES.dusk),
  chapel: compose(WIDE, occasions.drawChapel, PALETTES.seventies),
  'wedding-car': compose(WIDE, occasions.drawWeddingCar, PALETTES.seventies),
  bouquet: compose(TALL, occasions.drawBouquet, PALETTES.seventies),
  birthday: compose(WIDE, occasions.drawBirthday, PALETTES.noughties),
  snow: compose(WIDE, countryside.drawSnow, PALETTES.winter),
  kite: compose(WIDE, countryside.drawKite, PALETTES.eighties),
  garden: compose(WIDE, countryside.drawGarden, PALETTES.nineties),
  bench: compose(WIDE, countryside.drawBench, PALETTES.twentyTens),
  'apple-tree': compose(
    TALL,
    countryside.drawAppleTree,
    PALETTES.twentyTwenties,
  ),
  viaduct: compose(WIDE, travel.drawViaduct, PALETTES.seventies),
  campsite: compose(WIDE, travel.drawCampsite, PALETTES.dusk),
  mountains: compose(WIDE, travel.drawMountains, PALETTES.nineties),
  aurora: compose(WIDE, travel.drawAurora, PALETTES.night),
  sailing: compose(WIDE, travel.drawSailing, PALETTES.noughties),
  newsroom: compose(WIDE, town.drawNewsroom, PALETTES.night),
  terrace: compose(WIDE, town.drawTerrace, PALETTES.eighties),
  tram: compose(TALL, town.drawTram, PALETTES.noughties),
  'lisbon-rooftops': compose(WIDE, town.drawLisbonRooftops, PALETTES.noughties),
  'shore-walk': compose(WIDE, coast.drawShoreWalk, PALETTES.twentyTwenties),
  ...Object.fromEntries(
    SITTERS.map(sitter => [
      `portrait-${sitter.name}`,
      { format: AVATAR, layers: drawPortrait(sitter) },
    ]),
  ),
};

function compose(
  format: Format,
  drawScene: (palette: Palette) => Markup[],
  palette: Palette,
): Illustration {
  return { format, layers: drawScene(palette) };
}
