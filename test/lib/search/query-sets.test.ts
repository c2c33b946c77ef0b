import {
  MAX_FALSE_POSITIVES,
  QUERY_SETS,
} from '../../../bench/search/query-sets';
import { scoreQuerySet } from '../../../bench/search/score-query-set';

it.each(QUERY_SETS)(
  'search meets its targets on the $name queries',
  async ({ querySet, minRecall }) => {
    const score = await scoreQuerySet(querySet);

    expect(score.recallAt5).toBeGreaterThanOrEqual(minRecall);
    expect(score.falsePositivesPerQuery).toBeLessThanOrEqual(
      MAX_FALSE_POSITIVES,
    );
  },
);
