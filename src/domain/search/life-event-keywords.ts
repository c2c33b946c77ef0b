import { tokenizeText } from './tokens';

/** Words that name the same event. */
const SYNONYM_GROUPS = [
  ['wedding', 'married', 'marry', 'marriage'],
  ['engaged', 'engagement', 'proposed', 'proposal', 'propose'],
  ['born', 'birth'],
  ['died', 'die', 'death', 'funeral'],
  ['met', 'meet'],
  ['graduated', 'graduate', 'graduation', 'degree'],
  ['retired', 'retire', 'retirement'],
  ['moved', 'move', 'moving'],
  ['bought', 'buy'],
  ['house', 'home'],
  ['job', 'work'],
  ['holiday', 'vacation', 'trip'],
  ['christening', 'christened', 'baptism', 'baptised'],
  ['divorce', 'divorced'],
  ['mum', 'mom', 'mother'],
  ['dad', 'father'],
  ['gran', 'grandma', 'granny', 'nan', 'grandmother'],
  ['grandad', 'grandpa', 'grandfather'],
];

/**
 * Lists the synonyms of each life event that `title` names, so that "When did we
 * get married?" finds "Our wedding day".
 */
export function listLifeEventKeywords(title: string): string[] {
  const terms = tokenizeText(title).map(({ term }) => term);
  return SYNONYM_GROUPS.filter(group =>
    group.some(word => terms.includes(word)),
  ).flat();
}
