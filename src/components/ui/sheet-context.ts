import { createContext } from 'react';

export const IsInSheetContext = createContext(false);
