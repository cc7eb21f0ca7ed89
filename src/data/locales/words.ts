import { createInstance, type i18n, type ParseKeys, type TFunction } from 'i18next';
import type { Language, Settings } from '../../types/saved';
import type { DecimalMark, NumberStyle } from '../../types/values';
import { en, es } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** What follows the device's region, whatever the app's language. */
export interface Region {
  /** The only mark on a phone's keypad. */
  readonly mark: DecimalMark;
  /** The column separator that its spreadsheets expect. */
  readonly listSeparator: ',' | ';';
  /** The app's language with the device's region, for dates. */
  readonly tag: string;
}

/** All that is needed to put something into the user's words and numbers. */
export interface Words {
  readonly t: TFunction;
  readonly language: Language;
  readonly style: NumberStyle;
  readonly region: Region;
}

interface SystemLocale {
  readonly languageCode: string | null;
  readonly regionCode?: string | null;
  readonly decimalSeparator: string | null;
}

export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: 'en',
    initAsync: false,
    // React and the report each escape text for themselves.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** Looks a phrase with no values up only once. An edit asks for a dozen, and each lookup is slow. */
export function remembering(t: TFunction): TFunction {
  const phrases = new Map<ParseKeys, string>();
  return ((key: ParseKeys, values?: never) => {
    if (values) return t(key, values);
    if (!phrases.has(key)) phrases.set(key, t(key));
    return phrases.get(key);
  }) as TFunction;
}

/**
 * The device's decimal mark wins where it speaks the app's language: Mexico writes 4.7 and Spain 4,7. A browser
 * has a whole keyboard, so there the region's mark is the app's.
 */
export function resolveLocale(
  choice: Settings['language'],
  system: readonly SystemLocale[],
  hasKeypad: boolean,
): { language: Language; mark: DecimalMark; region: Region } {
  const preferred = system.find(({ languageCode }) => languageCode === 'en' || languageCode === 'es');
  const language = choice !== 'system' ? choice : preferred?.languageCode === 'es' ? 'es' : 'en';
  const { languageCode, regionCode, decimalSeparator } = system[0] ?? {};
  const own = decimalSeparator === '.' || decimalSeparator === ',' ? decimalSeparator : undefined;
  const mark = (languageCode === language && own) || (language === 'es' ? ',' : '.');
  const tag = regionCode ? `${language}-${regionCode}` : language;
  return {
    language,
    mark,
    region: { mark: (hasKeypad && own) || mark, listSeparator: (own ?? mark) === ',' ? ';' : ',', tag },
  };
}
