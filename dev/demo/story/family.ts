import type { Gender, Relation } from '@/domain/person';

export interface DemoPerson {
  name: string;
  gender: Gender;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, which also sets the precision. */
  birth: string;
  death?: string;
  listLabel?: string;
  shortName?: string;
  birthName?: string;
  birthPlace?: string;
  note?: string;
  /** The portrait is dev/demo/illustrations/portrait-KEY.jpg. */
  hasPortrait?: boolean;
}

export const PEOPLE = {
  margaret: {
    name: 'Margaret Ashworth',
    gender: 'female',
    birth: '1956-03-09',
    birthName: 'Margaret Hale',
    birthPlace: 'Whitby',
    hasPortrait: true,
  },
  tom: {
    name: 'Tom Ashworth',
    gender: 'male',
    birth: '1954-11-02',
    note: 'Has never knowingly thrown away a piece of wood.',
    hasPortrait: true,
  },
  edith: {
    name: 'Edith Hale',
    gender: 'female',
    birth: '1929-04-18',
    birthName: 'Edith Storr',
    birthPlace: 'Whitby',
    note: 'Played the chapel organ for forty years and never learned to read music.',
    death: '2016-01-23',
    listLabel: 'Mum',
    hasPortrait: true,
  },
  arthur: {
    name: 'Arthur Hale',
    gender: 'male',
    birth: '1926-07-30',
    birthPlace: 'Staithes',
    note: 'Could tell tomorrow’s weather from the kitchen step, and was right about half the time.',
    death: '2003-05-29',
    listLabel: 'Dad',
    hasPortrait: true,
  },
  walter: {
    name: 'Walter Hale',
    gender: 'male',
    birth: '1898',
    death: '1971',
    listLabel: 'Grandad',
  },
  nora: {
    name: 'Nora Hale',
    gender: 'female',
    birth: '1901',
    birthName: 'Nora Theaker',
    death: '1988-12',
    listLabel: 'Gran',
    hasPortrait: true,
  },
  henry: { name: 'Henry Storr', gender: 'male', birth: '1895', death: '1962' },
  rose: {
    name: 'Rose Storr',
    gender: 'female',
    birth: '1904',
    death: '1990',
    listLabel: 'Nana Rose',
  },
  dot: {
    name: 'Dorothy Hale',
    gender: 'female',
    birth: '1931-02',
    shortName: 'Dot',
    note: 'Kept peppermints in one pocket and her opinions in neither.',
    death: '2011',
    listLabel: 'Auntie Dot',
  },
  jack: {
    name: 'Jack Leadley',
    gender: 'male',
    birth: '1925',
    death: '1951-02',
  },
  jean: { name: 'Jean Leadley', gender: 'female', birth: '1950-06-11' },
  peter: { name: 'Peter Hale', gender: 'male', birth: '1953-12-01' },
  susan: { name: 'Susan Hale', gender: 'female', birth: '1955' },
  daniel: { name: 'Daniel Hale', gender: 'male', birth: '1984' },
  claire: {
    name: 'Claire Murray',
    gender: 'female',
    birth: '1981-10-04',
    birthName: 'Claire Ashworth',
    hasPortrait: true,
  },
  sam: { name: 'Sam Murray', gender: 'male', birth: '1980-05' },
  james: {
    name: 'James Ashworth',
    gender: 'male',
    birth: '1986-02-12',
    hasPortrait: true,
  },
  priya: {
    name: 'Priya Ashworth',
    gender: 'female',
    birth: '1986-09-19',
    birthName: 'Priya Nair',
    hasPortrait: true,
  },
  ellie: {
    name: 'Ellie Murray',
    gender: 'female',
    birth: '2003-11-21',
    hasPortrait: true,
  },
  oliver: { name: 'Oliver Murray', gender: 'male', birth: '2007-03-15' },
  maya: { name: 'Maya Ashworth', gender: 'female', birth: '2014-06-02' },
  arun: {
    name: 'Arun Ashworth',
    gender: 'male',
    birth: '2018-01-08',
    note: 'Came home to James and Priya at seven months old, and has been in charge ever since.',
  },
  callum: { name: 'Callum Reid', gender: 'male', birth: '2001' },
  ivy: { name: 'Ivy Reid', gender: 'female', birth: '2026-08-30' },
} satisfies Record<string, DemoPerson>;

export type PersonKey = keyof typeof PEOPLE;

interface Couple {
  partnerKeys: [PersonKey, PersonKey];
  /** Left out for a married couple. */
  qualifier?: Relation['qualifier'];
  childKeys: PersonKey[];
  adoptedChildKeys?: PersonKey[];
}

export const COUPLES: Couple[] = [
  { partnerKeys: ['margaret', 'tom'], childKeys: ['claire', 'james'] },
  { partnerKeys: ['edith', 'jack'], childKeys: ['jean'] },
  { partnerKeys: ['edith', 'arthur'], childKeys: ['peter', 'margaret'] },
  { partnerKeys: ['walter', 'nora'], childKeys: ['arthur', 'dot'] },
  { partnerKeys: ['henry', 'rose'], childKeys: ['edith'] },
  {
    partnerKeys: ['peter', 'susan'],
    qualifier: 'former',
    childKeys: ['daniel'],
  },
  { partnerKeys: ['claire', 'sam'], childKeys: ['ellie', 'oliver'] },
  {
    partnerKeys: ['james', 'priya'],
    childKeys: ['maya'],
    adoptedChildKeys: ['arun'],
  },
  { partnerKeys: ['ellie', 'callum'], qualifier: null, childKeys: ['ivy'] },
];
