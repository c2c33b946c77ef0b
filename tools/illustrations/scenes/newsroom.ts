import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import { drawChair, drawCup, drawPendantLamp } from '../parts/interior';
import { drawSky, drawStars, drawSun } from '../parts/landscape';
import {
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  getNoise,
  type Markup,
  type Transform,
} from '../svg';

export function drawNewsroom(palette: Palette): Markup[] {
  const { middle, near, dark, light, accent, gold } = palette;
  const seat: Transform = { at: [270, 640], scale: 3.7 };
  return [
    drawSky(palette, 420),
    drawStars(palette, [0, 0, 800, 220]),
    drawSun(palette, [670, 120, 26]),
    drawRepeated(13, index => {
      const top = 210 + getNoise(index) * 120;
      return [
        drawRect([index * 62, top, 58, 240], index % 2 ? near : middle),
        drawRepeated(28, pane =>
          getNoise(pane + index * 30) > 0.6
            ? drawRect(
                [
                  index * 62 + 8 + (pane % 4) * 12,
                  top + 12 + Math.floor(pane / 4) * 22,
                  6,
                  10,
                ],
                addOpacity(gold, 0.8),
              )
            : '',
        ),
      ];
    }),
    drawStroke(
      'M0 14H800M0 170H800M6 0V420M200 0V420M400 0V420M600 0V420M794 0V420',
      dark,
      9,
    ),
    drawRect([0, 410, 800, 190], [near, dark]),
    drawGlow([400, 400, 300], addOpacity(gold, 0.7)),
    drawPendantLamp(palette, { at: [440, 190] }),
    drawChair(dark, seat),
    drawFigure(palette, {
      ...seat,
      outfit: 'seatedDress',
      color: accent,
      headwear: 'bob',
      legs: 'seated',
      arms: ['across', 'typing'],
    }),
    drawRect([540, 430, 140, 132], mixColors(accent, dark, 0.75)),
    drawStroke('M384 430V560M554 470h112M554 516h112', dark, 6),
    drawRect([350, 420, 350, 14], [gold, accent], 3),
    drawPath('M436 384l10 -62h44l-10 62Z', light),
    drawStroke('M453 334h28M451 343h28M450 352h18', near, 1.5),
    drawPath('M378 420V410L420 396L428 378H490L496 420Z', dark),
    drawStroke('M386 405l30 -11M424 376h74', light, 2.5),
    drawCup(light, { at: [540, 419] }),
    drawRepeated(8, index =>
      drawRect(
        [590 + getNoise(index) * 12, 414 - index * 6, 84, 5],
        mixColors(light, middle, (index % 2) * 0.3),
        1,
      ),
    ),
  ];
}
