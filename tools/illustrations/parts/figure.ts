// A figure is 100 units tall, anchored between its feet, and faces right.
import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawStroke,
  type Circle,
  type Markup,
  type Point,
  type Transform,
} from '../svg';

/** The middle and end joints of a limb: elbow and hand, or knee and ankle. */
type LimbPose = [middle: Point, end: Point];

/** Poses of the right arm. The left arm mirrors them. */
const ARM_POSES = {
  down: [
    [11.5, -64],
    [11.5, -48],
  ],
  out: [
    [14, -65],
    [22, -52],
  ],
  reaching: [
    [19, -70],
    [32, -74],
  ],
  raised: [
    [19, -91],
    [24, -107],
  ],
  onHip: [
    [18, -67],
    [8, -58],
  ],
  folded: [
    [12, -64],
    [-1, -62],
  ],
  playing: [
    [13, -64],
    [19, -70],
  ],
  typing: [
    [14, -65],
    [31, -65],
  ],
  across: [
    [-2, -66],
    [-24, -66],
  ],
} satisfies Record<string, LimbPose>;

const LEG_POSES = {
  standing: [
    [
      [-3.6, -27],
      [-3.6, -3],
    ],
    [
      [3.8, -27],
      [4.6, -3],
    ],
  ],
  walking: [
    [
      [-4.5, -27],
      [-14, -5],
    ],
    [
      [8, -28],
      [12, -3],
    ],
  ],
  seated: [
    [
      [19, -48],
      [17, -24],
    ],
    [
      [23, -49],
      [25, -24],
    ],
  ],
  hidden: [],
} satisfies Record<string, LimbPose[]>;

const BODICE =
  'M-2.5 -84.5L-9 -81.5Q-8 -70 -5 -63H5Q9 -72 9 -81.5L2.5 -84.5Q0 -81 -2.5 -84.5Z';

const OUTFITS = {
  jacket:
    'M-3 -85.5L-10.5 -82Q-9.5 -70 -8 -62L-9 -46H9L8 -62Q9.5 -70 10.5 -82L3 -85.5Z',
  coat: 'M-3 -86L-9.5 -82L-7 -62L-12 -28Q0 -25 12 -28L7 -62L9.5 -82L3 -86Z',
  dress: `${BODICE}M-5 -63.2Q-13 -50 -17 -28Q-2 -22 14 -28Q11 -50 5 -63.2Z`,
  blouse: `${BODICE}M-5 -63.2Q-14 -52 -12 -45H12Q14 -52 5 -63.2Z`,
  gown: `${BODICE}M-5 -63.2Q-14 -40 -20 -14Q-26 -4 -38 0Q-8 4 17 0Q13 -42 5 -63.2Z`,
  seatedDress: `${BODICE}M-5 -63.2Q-12 -50 -8 -43L14 -42L15 -35L27 -37Q28 -52 22 -53L6 -56L5 -63.2Z`,
};

/** Relative to the top of the neck. */
const HEADWEAR = {
  short: 'M-4.8 -6Q-6 -13.5 0 -13.5Q5 -14 5.4 -10Z',
  bob: 'M-6.5 -0.5Q-8 -13.5 0 -13.5Q7 -13 5.6 -1Z',
  bun: 'M-3 -9a3 3 0 1 0 0 0.1ZM-4.6 -3Q-7 -13 0 -13.2Q5 -13 4.8 -8Z',
  ponytail: 'M-3 -12Q-11 -14 -10 -5Q-10 -1 -12.5 1Q-5 0 -5.5 -8Z',
  cap: 'M-5.4 -8Q-6 -14 0 -13.6Q5 -13 9 -8.5Z',
  hat: 'M-9.5 -8.5L-5 -10L-4 -15.5Q0 -14.5 4 -15.5L5 -10L9.5 -9.5Q0 -6 -9.5 -8.5Z',
};

interface Figure extends Transform {
  outfit: keyof typeof OUTFITS;
  color: string;
  headwear: keyof typeof HEADWEAR;
  arms?: [left: keyof typeof ARM_POSES, right: keyof typeof ARM_POSES];
  legs?: keyof typeof LEG_POSES;
  isChild?: boolean;
  isHoldingBaby?: boolean;
}

export function drawFigure(palette: Palette, figure: Figure): Markup {
  const { dark } = palette;
  const { outfit, color, legs = 'standing', arms = ['down', 'down'] } = figure;
  return drawGroup(figure, [
    legs === 'seated' || legs === 'hidden'
      ? ''
      : drawEllipse([0, 0, 22, 2.2], addOpacity(dark, 0.22)),
    drawLegs(dark, figure),
    outfit === 'gown'
      ? drawPath(
          'M-2 -99Q-16 -88 -20 -70Q-24 -52 -36 -42Q-14 -42 -4 -70Z',
          addOpacity(color, 0.6),
        )
      : '',
    drawStroke('M0 -90V-82', dark, 4.4),
    drawPath(OUTFITS[outfit], color),
    outfit === 'jacket'
      ? drawPath(
          'M-2.6 -85.5L0 -75L2.6 -85.5L0 -84Z',
          addOpacity(palette.light, 0.8),
        )
      : '',
    drawGroup({ at: [0, -87], scale: figure.isChild ? 1.45 : 1 }, [
      drawEllipse([0.3, -6, 4.7, 6.2], dark),
      drawPath(HEADWEAR[figure.headwear], dark),
    ]),
    figure.isHoldingBaby ? drawBaby(palette) : '',
    drawGroup({ at: [0, 0], isMirrored: true }, [
      drawArm(dark, figure, ARM_POSES[arms[0]]),
    ]),
    drawArm(dark, figure, ARM_POSES[arms[1]]),
  ]);
}

export function drawDog(color: string, transform: Transform): Markup {
  return drawGroup(transform, [
    drawPath(
      'M-14 -20Q0 -19 9 -22L13 -30L14 -34L17 -30L21 -28L26 -26L25 -23L18 -22L14 -12L17 0H13L9 -10L5 0H2L4 -11L-8 -13L-10 -7L-7 0H-11L-14 -8L-19 0H-21L-17 -16Q-26 -20 -26 -29Q-21 -21 -14 -20Z',
      color,
    ),
  ]);
}

function drawLegs(
  color: string,
  { outfit, legs = 'standing' }: Figure,
): Markup {
  const thickness = outfit === 'jacket' ? 1 : 0.68;
  return LEG_POSES[legs]
    .map(
      ([knee, [x, y]], index) =>
        drawLimb(
          color,
          [index * 7 - 3.5, -49, 4.8 * thickness],
          [...knee, 3.4 * thickness],
          [x, y, 2.2 * thickness],
        ) + drawPath(`M${x - 2} ${y - 1}h3.5q1 2 4.5 3v1h-8Z`, color),
    )
    .join('');
}

function drawArm(
  skinColor: string,
  { outfit, color }: Figure,
  [elbow, hand]: LimbPose,
): Markup {
  const isTailored = outfit === 'jacket' || outfit === 'coat';
  const thickness = isTailored ? 1 : 0.8;
  const shoulder: Circle = [isTailored ? 8.4 : 7.2, -79.6, 2.9 * thickness];
  return (
    drawCircle([...hand, 1.8 * thickness], skinColor) +
    drawLimb(
      mixColors(color, skinColor, 0.14),
      shoulder,
      [...elbow, 2.4 * thickness],
      [
        hand[0] + (elbow[0] - hand[0]) * 0.15,
        hand[1] + (elbow[1] - hand[1]) * 0.15,
        1.8 * thickness,
      ],
    )
  );
}

function drawBaby({ light, dark }: Palette): Markup {
  return drawGroup({ at: [2, -68], rotation: -24 }, [
    drawPath('M-12 1Q-8 -7 8 -6L12 3Q2 7 -4 6L-12 12Z', light),
    drawCircle([9.5, -2, 5.4], light),
    drawCircle([9.2, -2.4, 3.5], dark),
  ]);
}

function drawLimb(
  color: string,
  root: Circle,
  middle: Circle,
  end: Circle,
): Markup {
  return (
    drawTaperedSegment(color, root, middle) +
    drawTaperedSegment(color, middle, end)
  );
}

function drawTaperedSegment(color: string, from: Circle, to: Circle): Markup {
  const normalAngle =
    Math.atan2(to[1] - from[1], to[0] - from[0]) + Math.PI / 2;
  const getEdge = ([x, y, radius]: Circle, side: number): string =>
    `${x + side * radius * Math.cos(normalAngle)} ${y + side * radius * Math.sin(normalAngle)}`;
  return (
    drawPath(
      `M${getEdge(from, 1)}L${getEdge(to, 1)}L${getEdge(to, -1)}L${getEdge(from, -1)}Z`,
      color,
    ) +
    drawCircle(from, color) +
    drawCircle(to, color)
  );
}
