import calibrationQueries from '../../../bench/search/calibration-queries.json';
import heldOutQueries from '../../../bench/search/held-out-queries.json';
import { scoreQuerySet } from '../../../bench/search/score-query-set';

it.each([
  ['calibration', calibrationQueries, 0.65],
  ['held-out', heldOutQueries, 0.5],
])(
  'search meets its targets on the %s queries',
  async (_, querySet, minRecall) => {
    const score = await scoreQuerySet(querySet);

    expect(score.recallAt5).toBeGreaterThanOrEqual(minRecall);
    expect(score.falsePositivesPerQuery).toBeLessThanOrEqual(6);
  },
);
