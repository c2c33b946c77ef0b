import type { Arrival } from '@/domain/relatives/arrivals';
import {
  createReceiveChoices,
  setAllMomentChoices,
  setPersonChoice,
} from '@/domain/relatives/choices';

const CHOICES = createReceiveChoices('Peter');

it.each([
  ['add', ['new']],
  ['skip', ['new', 'updated', 'deleted']],
] as const)('setAllMomentChoices applies %s to %j', (kind, expectedIds) => {
  const arrivals = ['new', 'updated', 'deleted'].map(
    status => ({ status, moment: { id: status } }) as Arrival,
  );

  const { moments } = setAllMomentChoices(CHOICES, arrivals, kind);

  expect([...moments.keys()]).toEqual(expectedIds);
});

describe('setPersonChoice', () => {
  it('replaces an override with a match', () => {
    const choices = setPersonChoice(CHOICES, 'file', 'leftOut');

    expect(
      setPersonChoice(choices, 'file', { storyPersonId: 'story' }),
    ).toEqual({
      ...CHOICES,
      answers: [{ filePersonId: 'file', storyPersonId: 'story', isSame: true }],
    });
  });

  it('replaces a match with an override', () => {
    const choices = setPersonChoice(CHOICES, 'file', {
      storyPersonId: 'story',
    });

    expect(setPersonChoice(choices, 'file', 'added')).toEqual({
      ...CHOICES,
      people: new Map([['file', 'added']]),
    });
  });
});
