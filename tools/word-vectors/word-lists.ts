/** Words that say nothing about a moment's subject. They get no vector. */
export const STOP_WORDS = new Set(
  `a about above after again against all almost along also although always am
  among an and another any anyone anything are around as at away back be became
  because become been before behind being below beside besides between both but
  by came can cannot come comes could couldn d did didn do does doesn doing don
  done down during each eight either eleven else enough even ever every everyone
  everything few fifty five for forty four from further gave get gets getting
  give given go goes going gone got had hadn has have having he her here hers
  herself him himself his how however hundred i if in inside instead into is isn
  it its itself just keep kept last less let like ll m made make many may me
  might more most mr mrs much must my myself near neither never next nine no
  nobody none nor not nothing now of off often on once one only onto or other
  others our ours ourselves out outside over own put quite rather re really s
  said same say see seen seven several shall she should since six so some
  somebody someone something soon still such t take taken taking ten than that
  the their theirs them themselves then there these they thing things thirty
  this those though thousand three through till to together too took toward
  towards twelve twenty two under until up upon us used ve very was wasn way we
  well went were weren what whatever when whenever where whether which while who
  whole whom whose why will with within without would wouldn yet you your`.split(
    /\s+/,
  ),
);

/**
 * Family words that GloVe's news and encyclopedia text lacks, or uses in another
 * sense. Each of `words` gets the mean of the vectors of `synonyms`.
 */
export const EVERYDAY_WORDS = [
  { words: 'mum mummy mam mammy mama momma mommy', synonyms: 'mother mom' },
  { words: 'daddy papa', synonyms: 'father dad' },
  {
    words: 'gran granny grannie nan nana nanna',
    synonyms: 'grandmother grandma',
  },
  {
    words: 'grandad granddad grandpa gramps grampy',
    synonyms: 'grandfather grandparents',
  },
  { words: 'grandkid grandkids', synonyms: 'grandchildren' },
  { words: 'auntie aunty', synonyms: 'aunt' },
  { words: 'stepdad', synonyms: 'stepfather' },
  { words: 'stepmum stepmom', synonyms: 'stepmother' },
  { words: 'hubby', synonyms: 'husband' },
  { words: 'missus', synonyms: 'wife' },
  { words: 'bairn bairns kiddies', synonyms: 'child children' },
  { words: 'pram pushchair', synonyms: 'stroller baby' },
  { words: 'nappy nappies', synonyms: 'diaper baby' },
  { words: 'christening', synonyms: 'baptism baby' },
  { words: 'hols', synonyms: 'holiday vacation' },
  { words: 'xmas', synonyms: 'christmas' },
  { words: 'uni', synonyms: 'university' },
  { words: 'telly', synonyms: 'television' },
  { words: 'allotment allotments', synonyms: 'gardening vegetables' },
  { words: 'covid', synonyms: 'pandemic virus' },
  { words: 'lockdown', synonyms: 'pandemic quarantine' },
];
