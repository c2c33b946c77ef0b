// A portrait is 200 units square.
import { addOpacity, mixColors, PALETTES, type Palette } from './palettes';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawStroke,
  type Markup,
} from './svg';

/** Each style has a layer behind the head and a layer in front of it. */
const HAIRSTYLES = {
  bob: {
    back: 'M50 128Q36 30 100 30Q164 30 150 128Q142 142 100 138Q58 142 50 128Z',
    front: 'M60 94Q54 38 102 38Q148 40 140 94Q132 76 116 60Q94 82 60 94Z',
  },
  long: {
    back: 'M44 176Q50 130 52 86Q54 30 100 30Q146 30 148 86Q150 130 156 176Z',
    front: 'M60 100Q54 38 100 38Q146 38 140 100Q130 68 98 58Q72 70 60 100Z',
  },
  bun: {
    back: 'M80 34a20 18 0 1 1 40 0ZM58 100Q48 32 100 32Q152 32 142 100Z',
    front: 'M61 92Q56 38 100 38Q144 38 139 92Q126 64 100 58Q74 64 61 92Z',
  },
  waves: {
    back: 'M58 126Q38 116 50 96Q38 74 56 60Q60 28 100 30Q140 26 146 60Q162 74 150 96Q162 116 142 126Z',
    front:
      'M60 92Q54 38 100 38Q146 38 140 92Q128 82 128 66Q106 72 88 58Q80 80 60 92Z',
  },
  short: {
    back: 'M60 96Q50 34 100 34Q150 34 140 96Z',
    front:
      'M61 90Q52 44 82 36Q118 22 136 48Q146 62 139 90Q132 78 130 62Q100 70 76 58Q68 72 61 90Z',
  },
};

const BEARD =
  'M62 98Q62 148 100 148Q138 148 138 98Q132 116 120 114Q100 104 80 114Q68 116 62 98Z';

interface Sitter {
  name: string;
  palette: Palette;
  hairstyle: keyof typeof HAIRSTYLES;
  hairColor: string;
  skinColor: string;
  clothingColor: string;
  hasGlasses?: boolean;
  hasBeard?: boolean;
}

export const SITTERS: Sitter[] = [
  {
    name: 'margaret',
    palette: PALETTES.twentyTens,
    hairstyle: 'bob',
    hairColor: '#ECE8E0',
    skinColor: '#F0C4A4',
    clothingColor: '#C9563C',
    hasGlasses: true,
  },
  {
    name: 'tom',
    palette: PALETTES.nineties,
    hairstyle: 'short',
    hairColor: '#DAD7D0',
    skinColor: '#E5B08C',
    clothingColor: '#2F5273',
    hasBeard: true,
  },
  {
    name: 'edith',
    palette: PALETTES.fifties,
    hairstyle: 'waves',
    hairColor: '#4A3028',
    skinColor: '#F3CDB0',
    clothingColor: '#3C6661',
  },
  {
    name: 'arthur',
    palette: PALETTES.seventies,
    hairstyle: 'short',
    hairColor: '#3A302C',
    skinColor: '#E2AC88',
    clothingColor: '#23384C',
  },
  {
    name: 'nora',
    palette: PALETTES.sepia,
    hairstyle: 'bun',
    hairColor: '#6D553A',
    skinColor: '#EBD5B0',
    clothingColor: '#4A3826',
    hasGlasses: true,
  },
  {
    name: 'claire',
    palette: PALETTES.sixties,
    hairstyle: 'long',
    hairColor: '#9A4A2A',
    skinColor: '#F3C9AC',
    clothingColor: '#E9AE3C',
  },
  {
    name: 'james',
    palette: PALETTES.twentyTwenties,
    hairstyle: 'short',
    hairColor: '#6B452E',
    skinColor: '#ECBC9A',
    clothingColor: '#437263',
    hasBeard: true,
    hasGlasses: true,
  },
  {
    name: 'priya',
    palette: PALETTES.noughties,
    hairstyle: 'long',
    hairColor: '#241C22',
    skinColor: '#B97E58',
    clothingColor: '#A63D62',
  },
  {
    name: 'ellie',
    palette: PALETTES.eighties,
    hairstyle: 'bun',
    hairColor: '#C58A42',
    skinColor: '#F5CFB4',
    clothingColor: '#1F7470',
  },
];

export function drawPortrait(sitter: Sitter): Markup[] {
  const { palette, hairColor, skinColor, clothingColor } = sitter;
  const hairstyle = HAIRSTYLES[sitter.hairstyle];
  const shadeColor = mixColors(skinColor, '#8A4030', 0.25);
  return [
    drawRect([0, 0, 200, 200], [palette.sky[0], palette.sky[1]]),
    drawGlow([100, 110, 130], palette.sky[2]),
    drawPath(hairstyle.back, mixColors(hairColor, palette.dark, 0.18)),
    drawPath('M22 200Q26 164 82 154H118Q174 164 178 200Z', clothingColor),
    drawPath('M85 126V156Q100 174 115 156V126Z', [
      shadeColor,
      shadeColor,
      skinColor,
    ]),
    drawPath(
      'M84 150L100 168L86 180L73 157ZM116 150L100 168L114 180L127 157Z',
      palette.light,
    ),
    drawEllipse([100, 98, 43, 9], shadeColor),
    drawPath(
      'M62 86Q62 44 100 44Q138 44 138 86Q138 138 100 141Q62 138 62 86Z',
      skinColor,
    ),
    sitter.hasBeard ? drawPath(BEARD, hairColor) : '',
    drawFaceHalf(sitter),
    drawGroup({ at: [200, 0], isMirrored: true }, [drawFaceHalf(sitter)]),
    drawStroke('M101 96L105 108Q101 111 96 109', shadeColor, 2.2),
    drawPath(
      'M87 118Q100 122 113 118Q109 128 100 128Q91 128 87 118Z',
      palette.light,
    ),
    drawStroke(
      'M87 118Q100 122 113 118Q109 128 100 128Q91 128 87 118Z',
      mixColors(skinColor, '#9A3428', 0.65),
      1.8,
    ),
    drawPath(hairstyle.front, hairColor),
  ];
}

function drawFaceHalf({ palette, hairColor, hasGlasses }: Sitter): Markup {
  return [
    drawCircle([77, 107, 7.5], addOpacity(palette.accent, 0.16)),
    drawEllipse([84, 93, 2.8, 3.3], palette.dark),
    drawStroke(
      'M76 83Q83 78 91 82',
      mixColors(hairColor, palette.dark, 0.35),
      2.2,
    ),
    hasGlasses
      ? drawStroke(
          'M96 93a12 10.5 0 1 0 0 0.1Q98 90 100 90M72 91L63 89',
          palette.dark,
          1.5,
        )
      : '',
  ].join('');
}
