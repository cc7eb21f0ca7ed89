import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { languageName, seriesName } from '../../data/locales/names';
import { CHIP_IDS } from '../../data/parts/chips';
import { LANGUAGE_CHOICES, UNIT_STYLES } from '../../data/saved/schemas';
import { formatPart } from '../../data/values/format';
import { SERIES_CHOICES } from '../../data/values/series';
import type { Settings as Stored } from '../../types/saved';
import { Heading, Hint } from '../controls/content/Txt';
import { Choice } from '../controls/inputs/Choice';
import { Button } from '../controls/keys/Button';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';
import { BackupKeys } from '../saved/BackupKeys';
import { useAppState } from '../state/appState';
import { useRoutes } from '../state/routes';

export function Settings(): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const routes = useRoutes();
  const { settings } = useAppState();
  const stored = useStore(settings.store);
  const bind = <Name extends keyof Stored>(
    name: Name,
  ): { value: Stored[Name]; onChange: (value: Stored[Name]) => void } => ({
    value: stored[name],
    onChange: (value) => settings.update((old) => ({ ...old, [name]: value })),
  });

  return (
    <Page name="settings">
      <FormScroll typed={false} className="gap-4 p-4 pb-32">
        {/* First, so that the toasts which answer these keys do not cover them. */}
        <View className="gap-2 border-b border-line pb-4">
          <Heading>{t('settings.data')}</Heading>
          <BackupKeys />
          <Hint>{t('settings.backupHint')}</Hint>
        </View>
        <Choice
          {...bind('language')}
          id="language"
          label={t('settings.language')}
          options={LANGUAGE_CHOICES}
          name={(choice) => languageName(choice, words)}
        />
        <Choice
          {...bind('units')}
          id="units"
          label={t('settings.units')}
          options={UNIT_STYLES}
          name={(units) =>
            `${t(`settings.${units}`)} (${formatPart(4700, 'frequency', { ...style, units })})`
          }
        />
        <Choice
          {...bind('defaultSeries')}
          id="default-series"
          label={t('settings.defaultSeries')}
          options={SERIES_CHOICES}
          name={(series) => seriesName(series, words)}
        />
        <Choice
          {...bind('defaultChipId')}
          id="default-chip"
          label={t('settings.defaultChip')}
          options={CHIP_IDS}
        />
        <Hint>{t('settings.defaults')}</Hint>
        <Button
          testID="open-privacy"
          label={t('screen.privacy')}
          onPress={() => routes.navigate('privacy')}
        />
      </FormScroll>
    </Page>
  );
}
