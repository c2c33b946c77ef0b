import { addOpacity, mixColors, PALETTES, type Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import { drawPendantLamp, drawRoom, drawWindow } from '../parts/interior';
import { drawHill, drawSky, drawStars, drawSun } from '../parts/landscape';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

export function drawCradle(palette: Palette): Markup[] {
  const { middle, dark, light, accent, gold } = palette;
  const { night } = PALETTES;
  return [
    drawRoom(palette, middle, 470),
    drawWindow(
      palette,
      [110, 80, 230, 270],
      [
        drawSky(night, 600),
        drawStars(night, [100, 0, 600, 460]),
        drawSun(night, [490, 120, 46]),
        drawHill([520, 470, 520, 480], night.near),
      ],
    ),
    drawPath('M130 470H340L520 600H190Z', addOpacity(light, 0.14)),
    drawPendantLamp(palette, { at: [560, 130] }),
    drawFigure(palette, {
      at: [372, 552],
      scale: 3.3,
      rotation: 2,
      outfit: 'dress',
      color: gold,
      headwear: 'bob',
      arms: ['folded', 'out'],
    }),
    drawGroup({ at: [560, 548] }, [
      drawEllipse([0, 2, 130, 9], addOpacity(dark, 0.4)),
      drawStroke('M-104 -20Q0 18 104 -20M-50 -70L-66 -9M50 -70L66 -9', dark, 7),
      drawEllipse([56, -146, 36, 14], light),
      drawCircle([42, -160, 16], dark),
      drawPath('M-100 -140Q-40 -180 28 -158L34 -140Z', [
        mixColors(accent, light, 0.4),
        accent,
      ]),
      drawPath('M62 -140L44 -222Q116 -214 112 -140Z', [
        light,
        mixColors(light, accent, 0.3),
      ]),
      drawPath('M-112 -142H112Q108 -66 60 -66H-60Q-108 -66 -112 -142Z', [
        light,
        gold,
      ]),
      drawRepeated(11, index =>
        drawStroke(
          `M${index * 19 - 95} -138L${index * 14 - 70} -72`,
          addOpacity(accent, 0.3),
          2,
        ),
      ),
      drawStroke('M-112 -141H112', light, 7),
    ]),
  ];
}
