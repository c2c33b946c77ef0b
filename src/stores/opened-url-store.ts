import { create } from 'zustand';

/** The URL that opened the app, until a story is open to follow it. */
export const useOpenedUrlStore = create<{ url: string | null }>(() => ({
  url: null,
}));

/** iOS hands over a file as a file URL, and Android as a content URI. */
export function isFileUrl(url: string): boolean {
  return /^(?:file|content):/.test(url);
}
