import { createContext, use } from 'react';
import type { Words } from '../../data/locales/words';

export const WordsContext = createContext<Words | undefined>(undefined);

export const useWords = (): Words => use(WordsContext)!;
