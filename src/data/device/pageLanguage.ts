import type { Language } from '../../types/saved';

/** A phone has no page to mark. The web twin tells screen readers which language to speak. */
export const setPageLanguage: (language: Language) => void = () => undefined;
