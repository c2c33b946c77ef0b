import { generateMnemonic, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { z } from 'zod';

export const RECOVERY_WORD_COUNT = 12;

/** Returns 12 BIP-39 words, which encode 128 random bits, joined by spaces. */
export function createRecoveryPhrase(): string {
  return generateMnemonic(wordlist, 128);
}

/** Ignores case, spacing, punctuation and numbering. */
export function splitRecoveryWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

/** Parses what the user typed into the canonical phrase. */
export const recoveryPhraseSchema = z.string().transform((text, context) => {
  const words = splitRecoveryWords(text);
  const message = findProblem(words);
  if (message) context.addIssue({ code: 'custom', message });
  return words.join(' ');
});

function findProblem(words: string[]): string | null {
  if (words.length === 0) return `Type your ${RECOVERY_WORD_COUNT} words.`;
  if (words.length !== RECOVERY_WORD_COUNT) {
    return `There should be ${RECOVERY_WORD_COUNT} words, and this has ${words.length}.`;
  }
  const unknownIndex = words.findIndex(word => !wordlist.includes(word));
  if (unknownIndex >= 0) {
    return `Word ${unknownIndex + 1} isn’t one we know. Check its spelling.`;
  }
  return validateMnemonic(words.join(' '), wordlist)
    ? null
    : 'These words don’t belong together. Check each one, and their order.';
}
