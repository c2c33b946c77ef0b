/** Returns `preferred`, or else another region of its language, or else null. */
export function matchLanguage(
  preferred: string,
  languages: string[],
): string | null {
  const getPrimaryTag = (tag: string): string => tag.replace(/-.*/, '');
  return (
    languages.find(tag => tag === preferred) ??
    languages.find(tag => getPrimaryTag(tag) === getPrimaryTag(preferred)) ??
    null
  );
}

// Hermes has no Intl.DisplayNames. These are the languages of both platforms' recognisers.
const LANGUAGE_NAMES: Record<string, string> = {
  ar: 'Arabic',
  ca: 'Catalan',
  cmn: 'Mandarin',
  cs: 'Czech',
  da: 'Danish',
  de: 'German',
  el: 'Greek',
  en: 'English',
  es: 'Spanish',
  fi: 'Finnish',
  fr: 'French',
  he: 'Hebrew',
  hi: 'Hindi',
  hr: 'Croatian',
  hu: 'Hungarian',
  id: 'Indonesian',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  ms: 'Malay',
  nb: 'Norwegian',
  nl: 'Dutch',
  pl: 'Polish',
  pt: 'Portuguese',
  ro: 'Romanian',
  ru: 'Russian',
  sk: 'Slovak',
  sv: 'Swedish',
  th: 'Thai',
  tr: 'Turkish',
  uk: 'Ukrainian',
  vi: 'Vietnamese',
  yue: 'Cantonese',
  zh: 'Chinese',
};

const REGION_NAMES: Record<string, string> = {
  AT: 'Austria',
  AU: 'Australia',
  BE: 'Belgium',
  BR: 'Brazil',
  CA: 'Canada',
  CH: 'Switzerland',
  CL: 'Chile',
  CN: 'China',
  GB: 'UK',
  HK: 'Hong Kong',
  IE: 'Ireland',
  IN: 'India',
  MX: 'Mexico',
  NZ: 'New Zealand',
  SG: 'Singapore',
  TW: 'Taiwan',
  ZA: 'South Africa',
};

/** Formats "English (UK)" or "French". An unknown language shows its tag. */
export function formatLanguage(tag: string): string {
  const [primaryTag = '', ...subtags] = tag.split('-');
  const name = LANGUAGE_NAMES[primaryTag];
  const region = subtags.at(-1);
  if (!name) return tag;
  if (!region || region.toLowerCase() === primaryTag) return name;
  return `${name} (${REGION_NAMES[region] ?? region})`;
}
