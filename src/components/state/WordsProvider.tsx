import { useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { setPageLanguage } from '../../data/device/pageLanguage';
import { createTranslator, remembering, resolveLocale } from '../../data/locales/words';
import { WordsContext } from '../controls/words';
import { useAppState } from './appState';

export function WordsProvider({ children }: PropsWithChildren): ReactNode {
  const { language: choice, units } = useStore(useAppState().settings.store);
  const locales = useLocales();
  const { language, mark, region } = useMemo(
    () => resolveLocale(choice, locales, Platform.OS !== 'web'),
    [choice, locales],
  );
  const [i18n] = useState(createTranslator);
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const words = useMemo(
    () => ({ t: remembering(t), language, style: { mark, units }, region }),
    [t, language, mark, units, region],
  );
  useEffect(() => setPageLanguage(language), [language]);
  return <WordsContext value={words}>{children}</WordsContext>;
}
