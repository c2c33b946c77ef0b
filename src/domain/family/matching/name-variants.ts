/** Each line is a given name with its nicknames, spellings and translations. */
const VARIANT_LINES = `
abigail abby gail
agnes aggie nessie nancy ines
albert al bert bertie
alexander alex alec alick sandy xander sasha alastair alasdair
alexandra alex sandra sandy sasha lexie
alfred alf alfie fred freddie
amelia millie milly amy
andrew andy drew andreas andres
ann anne anna annie hannah nan nancy nina
anthony antony tony anton antonio
archibald archie
arthur art artie
barbara babs barb bobbie
beatrice bea beattie trixie
benjamin ben benny
bridget biddy bridie brigid
caroline carol carrie lina
catherine katherine kathryn kathleen kate katie kathy cathy kitty kit kay katharina
charles charlie chuck chas carl karl carlos
charlotte lottie charlie
christine christina chris chrissie tina kirsty
christopher chris kit
daniel dan danny
david dave davy dai
deborah debbie deb
dorothy dorothea dot dottie dolly dora
edith edie
edward ed eddie ted teddy ned
edmund ed eddie ted ned
eleanor ellen helen helena nell nellie ellie nora lena
elizabeth elisabeth eliza liz lizzie beth betty betsy bess bessie libby elsie lisa elspeth
emily emma em emmie millie
ernest ernie
florence flo florrie flossie
frances fran fanny frankie
francis frank franz francisco paco
frederick fred freddie fritz friedrich
geoffrey jeffrey geoff jeff
george georgie geordie georg jorge
gerald gerard gerry jerry
gertrude gertie trudy
gillian gill jill
harold harry hal
harriet hattie hetty
henry harry hal hank heinrich heinz henri
herbert herb bert bertie
isabel isabella isobel bella belle izzy
jacob jake jakob
james jim jimmy jamie seamus hamish
jane janet jean jenny jessie joan
jennifer jen jenny
john jack johnny jock ian sean johann johannes hans jan juan giovanni
jonathan jon jonny
joseph joe joey josef jose pepe giuseppe
josephine jo josie
judith judy
kenneth ken kenny
lawrence laurence larry laurie
leonard len lenny leo
lillian lilian lily lil
louis lewis lou ludwig
louise louisa lou lulu
margaret maggie madge meg peg peggy marge margie margot maisie daisy greta gretchen rita
martha marty mattie patty
mary maria marie molly polly may mae mamie minnie
matilda tilly mattie maud
matthew matt
michael mike mick mickey
nicholas nick nicky klaus
oliver ollie
patricia pat patty patsy trish tricia
patrick pat paddy
peter pete pedro pierre
philip phillip phil pip
philippa pippa
rebecca becky
richard dick dickie rich richie rick ricky
robert bob bobby rob robbie robin bert bertie rab
ronald ron ronnie
rosemary rose rosie
samuel sam sammy
sarah sara sally sadie
stephen steven steve stefan
susan susannah susanna suzanne sue susie
terence terry
theodore theo ted teddy
theresa teresa tess tessa terry
thomas tom tommy tam
timothy tim
victoria vicky vic tori
virginia ginny
walter walt wally
william bill billy will willie liam wilhelm guillermo wm
winifred winnie freda
`;

const ROOTS_BY_VARIANT = new Map<string, string[]>();
for (const line of VARIANT_LINES.trim().split('\n')) {
  const [root = '', ...variants] = line.split(' ');
  for (const variant of variants) {
    ROOTS_BY_VARIANT.set(variant, [
      ...(ROOTS_BY_VARIANT.get(variant) ?? []),
      root,
    ]);
  }
}

/** Lists `term` and the names that it can stand for: "ted" gives "edward" and "theodore". */
export function listNameRoots(term: string): string[] {
  return [term, ...(ROOTS_BY_VARIANT.get(term) ?? [])];
}

const MIN_PREFIX_LENGTH = 2;
const MIN_RESPELLED_LENGTH = 5;

/** True for a nickname, a shortened form or another spelling. Both terms are normalized. */
export function areGivenNameVariants(first: string, second: string): boolean {
  const secondRoots = listNameRoots(second);
  return (
    listNameRoots(first).some(root => secondRoots.includes(root)) ||
    (first.length >= MIN_PREFIX_LENGTH && second.startsWith(first)) ||
    (second.length >= MIN_PREFIX_LENGTH && first.startsWith(second)) ||
    areSpellingVariants(first, second)
  );
}

/** True at an edit distance of 1 after the same initial, unless both terms are short. */
export function areSpellingVariants(first: string, second: string): boolean {
  const [shorter, longer] =
    first.length <= second.length ? [first, second] : [second, first];
  if (longer.length < MIN_RESPELLED_LENGTH || shorter[0] !== longer[0])
    return false;
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index++;
  const rest = longer.slice(index + 1);
  return rest === shorter.slice(index) || rest === shorter.slice(index + 1);
}
