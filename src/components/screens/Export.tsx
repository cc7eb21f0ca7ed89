import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bomOf, type Exported } from '../../data/exports/bom';
import { fileName, type TextExport, textFile } from '../../data/exports/files';
import { reportOf } from '../../data/exports/report';
import { toleranceOverrides, usualTolerances } from '../../data/forms/tolerance';
import { isSuggestedName, suggestedName } from '../../data/locales/names';
import { markedText } from '../../data/locales/resultText';
import { isSameCircuit } from '../../data/saved/designs';
import { runTolerance } from '../../data/tolerance/monteCarlo';
import type { Analysis } from '../../types/timer';
import { WarningNote } from '../circuit/WarningNote';
import { Heading, Hint, Txt } from '../controls/content/Txt';
import { Button } from '../controls/keys/Button';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useIsPro, useOpenDesign, useOwn, useTerms, useTolerances } from '../state/hooks';
import { useRoutes } from '../state/routes';
import { useShare } from '../state/useShare';

const TEXT_EXPORTS: readonly (readonly [TextExport, testID: string])[] = [
  ['bomText', 'share-bom-text'],
  ['bomCsv', 'share-bom-csv'],
  ['netlist', 'share-netlist'],
];

export function Export({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const app = useAppState();
  const { sharer, now } = app.services;
  const { circuit, warnings } = analysis;
  const [isPro, opened, tolerances] = [useIsPro(), useOpenDesign(), useTolerances(circuit)];
  const terms = useTerms();
  const lead = useOwn('lead');
  // A design's name holds only while the circuit is still the one that was saved.
  const isNamed =
    opened && isSameCircuit(opened, circuit) && !(circuit.measuredC && isSuggestedName(opened.name));
  // A figure for a measured C must not head a list of the marked parts.
  const name = isNamed
    ? opened.name
    : suggestedName(analysis, circuit.measuredC ? 'formula' : lead, words, terms);
  const overrides = toleranceOverrides(useOwn('tolerances'));
  const design: Exported = { name, analysis, tolerances: { ...usualTolerances(circuit), ...overrides } };
  const { busy, share } = useShare();

  function askForReport(): void {
    if (!isPro) return routes.navigate('upgrade');
    if (!tolerances) return app.notices.show('badTolerances');
    void share(async () => {
      const run = await runTolerance(circuit, tolerances, { now });
      return sharer.sharePdf(fileName(name, '.pdf'), reportOf(analysis, lead, run!, name, words));
    });
  }

  return (
    <FormScroll typed={false}>
      <Heading>{name}</Heading>
      {warnings[0] && <WarningNote testID="export-warning" warning={warnings[0]} circuit={circuit} />}
      <View className="gap-2">
        {TEXT_EXPORTS.map(([kind, testID]) => (
          <Button
            key={kind}
            testID={testID}
            icon="export"
            label={t(`export.${kind}`)}
            disabled={busy}
            onPress={() => void share(() => sharer.shareFile(textFile(kind, design, words)))}
          />
        ))}
        <Button
          testID="share-pdf"
          icon={isPro ? 'export' : 'locked'}
          label={t('export.pdf')}
          aria-label={isPro ? undefined : t('pro.locked', { feature: t('export.pdf') })}
          disabled={busy}
          onPress={askForReport}
        />
      </View>
      <View>
        <Heading>{t('export.bom')}</Heading>
        {!tolerances && <Hint>{t('export.usualTolerance')}</Hint>}
        {circuit.measuredC !== undefined && <Hint>{markedText(circuit, words)}</Hint>}
        {bomOf(design, words).map(({ ref, value, description }) => (
          <View key={ref} accessible className="flex-row gap-3 border-b border-line py-2">
            <Txt bold ink="muted" className="min-w-7">
              {ref}
            </Txt>
            <View className="flex-1">
              <Txt bold>{value}</Txt>
              <Hint>{description}</Hint>
            </View>
          </View>
        ))}
      </View>
    </FormScroll>
  );
}
