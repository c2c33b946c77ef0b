import { PALETTES, type Palette } from './palettes';
import { drawPortrait, SITTERS } from './portraits';
import { drawAppleTree } from './scenes/apple-tree';
import { drawAurora } from './scenes/aurora';
import { drawBeach } from './scenes/beach';
import { drawBench } from './scenes/bench';
import { drawBirthday } from './scenes/birthday';
import { drawBouquet } from './scenes/bouquet';
import { drawCableCar } from './scenes/cable-car';
import { drawCampsite } from './scenes/campsite';
import { drawChapel } from './scenes/chapel';
import { drawCottage } from './scenes/cottage';
import { drawCoupleAtSunset } from './scenes/couple-at-sunset';
import { drawCradle } from './scenes/cradle';
import { drawDance } from './scenes/dance';
import { drawFair } from './scenes/fair';
import { drawFamilyOutsideHouse } from './scenes/family-outside-house';
import { drawGarden } from './scenes/garden';
import { drawHarbour } from './scenes/harbour';
import { drawHarbourSteps } from './scenes/harbour-steps';
import { drawKitchen } from './scenes/kitchen';
import { drawKite } from './scenes/kite';
import { drawLisbonRooftops } from './scenes/lisbon-rooftops';
import { drawMountains } from './scenes/mountains';
import { drawNewBaby } from './scenes/new-baby';
import { drawNewsroom } from './scenes/newsroom';
import { drawPiano } from './scenes/piano';
import { drawPier } from './scenes/pier';
import { drawSailing } from './scenes/sailing';
import { drawShoreWalk } from './scenes/shore-walk';
import { drawSnow } from './scenes/snow';
import { drawTerrace } from './scenes/terrace';
import { drawTram } from './scenes/tram';
import { drawViaduct } from './scenes/viaduct';
import { drawWeddingCar } from './scenes/wedding-car';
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
  'welcome-1931': compose(WELCOME, drawFamilyOutsideHouse, PALETTES.sepia),
  'welcome-1979': compose(WELCOME, drawCoupleAtSunset, PALETTES.dusk),
  'welcome-2014': compose(WELCOME, drawNewBaby, PALETTES.twentyTens),
  'old-family-photograph': compose(
    TALL,
    drawFamilyOutsideHouse,
    PALETTES.sepia,
  ),
  harbour: compose(WIDE, drawHarbour, PALETTES.fifties),
  'harbour-steps': compose(TALL, drawHarbourSteps, PALETTES.fifties),
  beach: compose(WIDE, drawBeach, PALETTES.sixties),
  pier: compose(WIDE, drawPier, PALETTES.sixties),
  kitchen: compose(WIDE, drawKitchen, PALETTES.fifties),
  piano: compose(WIDE, drawPiano, PALETTES.sixties),
  'couple-at-sunset': compose(TALL, drawCoupleAtSunset, PALETTES.dusk),
  cradle: compose(WIDE, drawCradle, PALETTES.eighties),
  'new-baby': compose(TALL, drawNewBaby, PALETTES.twentyTens),
  'harbour-at-dusk': compose(WIDE, drawHarbour, PALETTES.dusk),
  'cable-car': compose(TALL, drawCableCar, PALETTES.nineties),
  'summer-bouquet': compose(TALL, drawBouquet, {
    ...PALETTES.twentyTens,
    accent: '#C23B62',
  }),
  'cradle-in-summer': compose(WIDE, drawCradle, PALETTES.twentyTwenties),
  cottage: compose(WIDE, drawCottage, PALETTES.twentyTwenties),
  fair: compose(WIDE, drawFair, PALETTES.sixties),
  dance: compose(WIDE, drawDance, PALETTES.dusk),
  chapel: compose(WIDE, drawChapel, PALETTES.seventies),
  'wedding-car': compose(WIDE, drawWeddingCar, PALETTES.seventies),
  bouquet: compose(TALL, drawBouquet, PALETTES.seventies),
  birthday: compose(WIDE, drawBirthday, PALETTES.noughties),
  snow: compose(WIDE, drawSnow, PALETTES.winter),
  kite: compose(WIDE, drawKite, PALETTES.eighties),
  garden: compose(WIDE, drawGarden, PALETTES.nineties),
  bench: compose(WIDE, drawBench, PALETTES.twentyTens),
  'apple-tree': compose(TALL, drawAppleTree, PALETTES.twentyTwenties),
  viaduct: compose(WIDE, drawViaduct, PALETTES.seventies),
  campsite: compose(WIDE, drawCampsite, PALETTES.dusk),
  mountains: compose(WIDE, drawMountains, PALETTES.nineties),
  aurora: compose(WIDE, drawAurora, PALETTES.night),
  sailing: compose(WIDE, drawSailing, PALETTES.noughties),
  newsroom: compose(WIDE, drawNewsroom, PALETTES.night),
  terrace: compose(WIDE, drawTerrace, PALETTES.eighties),
  tram: compose(TALL, drawTram, PALETTES.noughties),
  'lisbon-rooftops': compose(WIDE, drawLisbonRooftops, PALETTES.noughties),
  'shore-walk': compose(WIDE, drawShoreWalk, PALETTES.twentyTwenties),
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
