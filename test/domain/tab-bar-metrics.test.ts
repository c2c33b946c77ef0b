import { getTabBarMetrics, TAB_BAR_HEIGHT } from '@/theme/tab-bar-metrics';

it.each([
  [320, 1.25],
  [360, 1.45],
  [390, 1.5],
])(
  'getTabBarMetrics at width %i lets large labels grow by at least %d',
  (width, expectedScale) => {
    expect(
      getTabBarMetrics({ width, fontScale: 2 }).maxLabelScale,
    ).toBeGreaterThanOrEqual(expectedScale);
  },
);

it('getTabBarMetrics leaves the action button round where large labels fit beside it', () => {
  expect(getTabBarMetrics({ width: 390, fontScale: 2 }).actionWidth).toBe(
    TAB_BAR_HEIGHT,
  );
});

it('getTabBarMetrics narrows no margin at the default text size', () => {
  expect(getTabBarMetrics({ width: 320, fontScale: 1 }).margin).toBe(16);
});
