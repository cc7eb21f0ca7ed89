import type { Language } from '../../types/saved';

export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}
