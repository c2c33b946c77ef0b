import { listSelfCandidates } from '@/domain/gedcom/plan/match-self';
import { readGedcom } from '@/domain/gedcom/read-gedcom';
import { buildDate } from '../../support/family-factories';
import { buildGedcom, SMALL_FAMILY } from '../../support/gedcom';

describe('listSelfCandidates', () => {
  const file = readGedcom(buildGedcom(...SMALL_FAMILY));
  const listNames = self =>
    listSelfCandidates(file, self).map(({ name }) => name);

  it('lists the namesake of self first', () => {
    expect(listNames({ name: 'Arthur Hale', birth: null })).toEqual([
      'Arthur John Hale',
      'Zoë Hale',
      'Edith Cole',
    ]);
  });

  it('does not promote a namesake of another generation', () => {
    expect(
      listNames({ name: 'Arthur Hale', birth: buildDate('1990') }),
    ).toEqual(['Zoë Hale', 'Arthur John Hale', 'Edith Cole']);
  });
});
