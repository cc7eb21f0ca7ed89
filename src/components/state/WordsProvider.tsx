import { useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { setPageLanguage } from '../../data/device/pageLanguage';
import { createTranslator, remembering, resolveLocale } from '../../data/locales/words';
import { WordsContext } from '../controls/words';
import { useAppState } from './appState';

export function WordsProvider({ children }: PropsWithChildren): ReactNode {
  const { language: choice, units } = useStore(useAppState().settings.store);
  const { language, mark } = resolveLocale(choice, useLocales());
  const [i18n] = useState(createTranslator);
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const words = useMemo(
    () => ({ t: remembering(t), language, style: { mark, units } }),
    [t, language, mark, units],
  );
  useEffect(() => setPageLanguage(language), [language]);
  return <WordsContext value={words}>{children}</WordsContext>;
}
