import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { bomOf } from '../../data/exports/bom';
import { fileName, type TextExport, textFile } from '../../data/exports/files';
import { reportOf } from '../../data/exports/report';
import { defaultName, setupText } from '../../data/locales/messages';
import { savedName } from '../../data/saved/records';
import { runTolerance } from '../../data/timer/monteCarlo';
import type { ShareOutcome } from '../../types/services';
import type { Analysis } from '../../types/timer';
import type { Tolerances } from '../../types/tolerance';
import { Button } from '../controls/Button';
import { FormScroll } from '../controls/FormScroll';
import { Heading, Hint, Txt } from '../controls/Txt';
import { CircuitPage } from '../frame/CircuitPage';
import { useAppState } from '../state/appState';
import { notify } from '../state/notify';
import { useRoutes } from '../state/routes';
import { useIsPro, useTolerances } from '../state/selectors';
import { useWords } from '../controls/words';

const TEXT_EXPORTS: readonly (readonly [TextExport, testID: string])[] = [
  ['bomText', 'share-bom-text'],
  ['bomCsv', 'share-bom-csv'],
  ['netlist', 'share-netlist'],
];

function Exports({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const isPro = useIsPro();
  const tolerances = useTolerances();
  const { designer, designs, services } = useAppState();
  const { circuit } = analysis;
  const designId = useStore(designer, (form) => form.modes[circuit.mode].designId);
  const name = savedName(useStore(designs.store), designId, circuit) ?? defaultName(circuit, words);
  // Android refuses a second share sheet while one is open.
  const [busy, setBusy] = useState(false);

  async function share(job: () => Promise<ShareOutcome>): Promise<void> {
    setBusy(true);
    try {
      if ((await job()) === 'unavailable') notify('sharingUnavailable');
    } catch {
      notify('shareFailed');
    }
    setBusy(false);
  }

  async function shareReport(limits: Tolerances): Promise<ShareOutcome> {
    const run = await runTolerance(circuit, limits, services);
    return services.sharer.sharePdf(fileName(name, '.pdf'), reportOf(analysis, run!, name, words));
  }

  function askForReport(): void {
    if (!isPro) routes.navigate('upgrade');
    else if (!tolerances) notify('badTolerances');
    else void share(() => shareReport(tolerances));
  }

  return (
    <FormScroll>
      <View>
        <Heading>{name}</Heading>
        <Hint>{setupText(circuit, words)}</Hint>
      </View>
      <View className="gap-2">
        {TEXT_EXPORTS.map(([kind, testID]) => (
          <Button
            key={kind}
            testID={testID}
            icon="export"
            label={t(`export.${kind}`)}
            disabled={busy}
            onPress={() => void share(() => services.sharer.shareFile(textFile(kind, analysis, name, words)))}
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
        {bomOf(circuit, words).map(({ ref, value, description }) => (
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

export function Export(): ReactNode {
  return <CircuitPage name="export">{(analysis) => <Exports analysis={analysis} />}</CircuitPage>;
}
