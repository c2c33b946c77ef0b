export interface Palette {
  /** Gradient stops from the zenith to the horizon. */
  sky: [string, string, string];
  light: string;
  /** Land, from the most distant layer to the closest. */
  far: string;
  middle: string;
  near: string;
  dark: string;
  water: string;
  accent: string;
  gold: string;
}

export const PALETTES = {
  sepia: {
    sky: ['#B79F78', '#DCC7A0', '#F1E3C3'],
    light: '#FAF0D8',
    far: '#BCA47E',
    middle: '#9A7F5A',
    near: '#6D553A',
    dark: '#33261A',
    water: '#A58D68',
    accent: '#7C5F40',
    gold: '#D2B88A',
  },
  fifties: {
    sky: ['#6FA5A8', '#C4D5BE', '#F8DFAE'],
    light: '#FDF3D9',
    far: '#9DB5A2',
    middle: '#6C9483',
    near: '#3C6661',
    dark: '#1D3339',
    water: '#3F7F88',
    accent: '#C9563C',
    gold: '#EBBB68',
  },
  sixties: {
    sky: ['#2F8CA3', '#96CFC5', '#FCE7B0'],
    light: '#FFF6DE',
    far: '#8DB9A6',
    middle: '#55987F',
    near: '#27686A',
    dark: '#16303F',
    water: '#1F7C94',
    accent: '#E2553D',
    gold: '#F4B942',
  },
  seventies: {
    sky: ['#D9764A', '#F2AE62', '#FCE3A4'],
    light: '#FFF3D2',
    far: '#D49A66',
    middle: '#9E8340',
    near: '#5E5A2C',
    dark: '#33221D',
    water: '#B5603F',
    accent: '#B63E26',
    gold: '#F0B03F',
  },
  eighties: {
    sky: ['#5B69AC', '#D59BB6', '#FDD9B5'],
    light: '#FFF0DF',
    far: '#A58CB8',
    middle: '#6E6EA5',
    near: '#424A7E',
    dark: '#211F42',
    water: '#5670A8',
    accent: '#DB5571',
    gold: '#F7C07A',
  },
  nineties: {
    sky: ['#4C8FBD', '#A8D0DA', '#F6EDC9'],
    light: '#FDF9E8',
    far: '#8FB1BC',
    middle: '#6FA067',
    near: '#35704F',
    dark: '#17352F',
    water: '#2B8799',
    accent: '#CE4B3B',
    gold: '#EDC553',
  },
  noughties: {
    sky: ['#3E86B5', '#A5CBD3', '#FDDDB0'],
    light: '#FFF4DF',
    far: '#D9AE9A',
    middle: '#C9836B',
    near: '#3F6283',
    dark: '#232C45',
    water: '#33749F',
    accent: '#CF5B3A',
    gold: '#F6BB35',
  },
  twentyTens: {
    sky: ['#86B3B5', '#DCDDC6', '#FBD9BC'],
    light: '#FFF7EA',
    far: '#B7C1AE',
    middle: '#86A592',
    near: '#4E776F',
    dark: '#26393F',
    water: '#5E9AA3',
    accent: '#DB7559',
    gold: '#EDB660',
  },
  twentyTwenties: {
    sky: ['#7C9FCB', '#E6C9C6', '#FEE6B8'],
    light: '#FFF8E6',
    far: '#A9AFC0',
    middle: '#7FA283',
    near: '#437263',
    dark: '#1F363B',
    water: '#5588A8',
    accent: '#D9634F',
    gold: '#F2C879',
  },
  winter: {
    sky: ['#6F9BB8', '#C9D6DA', '#FBDFC2'],
    light: '#FFFAF0',
    far: '#B5C6D6',
    middle: '#86A5BD',
    near: '#3F6478',
    dark: '#1B2E40',
    water: '#2D7A90',
    accent: '#D44A38',
    gold: '#F2BC5C',
  },
  dusk: {
    sky: ['#45396B', '#CF6567', '#FCC276'],
    light: '#FFEBBB',
    far: '#A85E72',
    middle: '#74456A',
    near: '#4A3055',
    dark: '#231A33',
    water: '#5B4173',
    accent: '#DB5440',
    gold: '#FBB75A',
  },
  night: {
    sky: ['#0F1B38', '#22406A', '#4F7A96'],
    light: '#FCEFCB',
    far: '#41638A',
    middle: '#2C486F',
    near: '#1C3052',
    dark: '#0C1429',
    water: '#1A3558',
    accent: '#CC5A47',
    gold: '#F7C366',
  },
} satisfies Record<string, Palette>;

/** Interpolates two `#RRGGBB` colours: a `ratio` of 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return formatChannel(start + (end - start) * ratio);
  });
  return `#${channels.join('')}`;
}

export function addOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}
