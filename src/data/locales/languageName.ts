import type { Settings } from '../../types/saved';
import type { Words } from './words';

/** Each language under its own name, so that it can be found from any other. */
const LANGUAGE_NAMES = { en: 'English', es: 'Español' } as const;

export const languageName = (choice: Settings['language'], { t }: Words): string =>
  choice === 'system' ? t('settings.system') : LANGUAGE_NAMES[choice];
