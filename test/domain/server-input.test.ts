import { formatByteCount } from '@/domain/byte-count';
import { recoveryPhraseSchema } from '@/domain/recovery-phrase';
import { createServerAddressSchema } from '@/domain/server-address';

const PHRASE =
  'legal winner thank year wave sausage worth useful legal winner thank yellow';
const WORDS = PHRASE.split(' ');
const serverAddressSchema = createServerAddressSchema({
  allowsLocalHttp: true,
});

it.each([
  ['story.example.org', 'https://story.example.org'],
  [' HTTPS://Story.Example.org/ ', 'https://story.example.org'],
  ['story. example. org', 'https://story.example.org'],
  ['example.org:8443/Heartwood/', 'https://example.org:8443/Heartwood'],
  ['localhost:3000', 'http://localhost:3000'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://nas.local', 'http://nas.local'],
])('serverAddressSchema reads "%s" as %s', (text, expectedUrl) => {
  expect(serverAddressSchema.parse(text)).toBe(expectedUrl);
});

it.each([
  ['', /Type your server’s address/],
  ['ftp://example.org', /doesn’t look like an address/],
  ['margaret@example.org', /doesn’t look like an address/],
  ['http://example.org', /isn’t secure/],
  ['http://192.168.1.20.example.org', /isn’t secure/],
  ['http://127.0.0.1.example.org', /isn’t secure/],
])('serverAddressSchema refuses "%s"', (text, expectedMessage) => {
  const { error } = serverAddressSchema.safeParse(text);

  expect(error?.issues[0]?.message).toMatch(expectedMessage);
});

it.each(['http://192.168.1.20:3000', 'http://nas.local'])(
  'serverAddressSchema refuses "%s" on a platform without local HTTP',
  text => {
    const schema = createServerAddressSchema({ allowsLocalHttp: false });

    const { error } = schema.safeParse(text);

    expect(error?.issues[0]?.message).toMatch(/isn’t secure/);
  },
);

it.each([
  ['capitals', PHRASE.toUpperCase()],
  ['commas and extra spaces', ` ${WORDS.join(' ,  ')} `],
  ['numbering', WORDS.map((word, index) => `${index + 1}.${word}`).join('\n')],
])('recoveryPhraseSchema accepts %s', (_, text) => {
  expect(recoveryPhraseSchema.parse(text)).toBe(PHRASE);
});

it.each([
  ['a missing word', WORDS.slice(1).join(' '), /this has 11/],
  ['a misspelt word', PHRASE.replace('sausage', 'sossage'), /Word 6 isn’t/],
  ['swapped words', PHRASE.replace('year wave', 'wave year'), /their order/],
])('recoveryPhraseSchema explains %s', (_, text, expectedMessage) => {
  const { error } = recoveryPhraseSchema.safeParse(text);

  expect(error?.issues[0]?.message).toMatch(expectedMessage);
});

it.each([
  [0, '0 KB'],
  [1450, '1.4 KB'],
  [999_900, '1 MB'],
  [20_000_000_000, '20 GB'],
])('formatByteCount formats %i as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
