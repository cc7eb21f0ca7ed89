import type { ReactNode } from 'react';
import { View } from 'react-native';
import { drawHistogram, drawTornadoBar } from '../../data/drawings/charts';
import { markedText } from '../../data/locales/resultText';
import { toleranceSummary, variableLabel } from '../../data/locales/toleranceSummary';
import { mainQuantity } from '../../data/timer/times';
import { formatRounded } from '../../data/values/format';
import type { Circuit } from '../../types/circuit';
import type { ToleranceRun } from '../../types/tolerance';
import { Headline } from '../circuit/Headline';
import { Caution } from '../controls/content/Caution';
import { Plate } from '../controls/content/Plate';
import { Heading, Hint, Txt } from '../controls/content/Txt';
import { CELL, TableHead, TableRow } from '../controls/layout/TableRow';
import { DISPLAY_TEXT_SCALE } from '../controls/theme';
import { useWords } from '../controls/words';

export function RunResults({
  circuit,
  run,
}: {
  readonly circuit: Circuit;
  readonly run: ToleranceRun;
}): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const { nominal, period, spread, conditions, corners, stalls, leak, drift } = toleranceSummary(
    circuit,
    run,
    words,
  );
  const histogram = t('tolerance.histogram', { runs: run.tolerances.runs });

  return (
    <View className="gap-6 pt-2">
      <Headline testID="tolerance-nominal" label={t('tolerance.nominal')} figure={nominal}>
        <Txt testID="tolerance-spread" figures>
          {spread}
        </Txt>
        {period && (
          <Txt testID="tolerance-period" figures>
            {period}
          </Txt>
        )}
        {circuit.measuredC !== undefined && (
          <Hint testID="tolerance-marked">{markedText(circuit, words)}</Hint>
        )}
      </Headline>
      <View className="gap-2">
        <Heading>{t('tolerance.corners')}</Heading>
        <View>
          <TableHead titles={[t('tolerance.min'), t('tolerance.max')]} />
          {corners.map((row) => (
            <TableRow key={row.label} label={row.label}>
              {(['min', 'max'] as const).map((end) => (
                <Txt key={end} {...CELL} testID={`${row.id}-${end}`}>
                  {row[end]}
                </Txt>
              ))}
            </TableRow>
          ))}
        </View>
        {stalls && <Caution testID="corner-stalls" text={stalls} />}
        <Hint>{conditions}</Hint>
        {leak && <Hint testID="corner-leak">{leak}</Hint>}
      </View>
      {run.samples.length > 0 && (
        <>
          <View className="gap-2">
            <Heading>{histogram}</Heading>
            <Plate
              testID="histogram"
              label={histogram}
              draw={(width) => drawHistogram(run, mainQuantity(circuit.topology), width, words)}
            />
          </View>
          <View className="gap-2">
            <Heading>{t('tolerance.tornado')}</Heading>
            <View>
              {run.sensitivities.map((row) => (
                <View key={row.variable} testID="tornado-row" className="flex-row items-center">
                  <Txt size="small" bold maxFontSizeMultiplier={DISPLAY_TEXT_SCALE} className="w-11">
                    {`${variableLabel(row, circuit, words)} `}
                  </Txt>
                  <View className="flex-1">
                    <Plate
                      label={formatRounded(row.pct, 'percent', style)}
                      draw={(width) => drawTornadoBar(row, run.sensitivities, width, words)}
                    />
                  </View>
                </View>
              ))}
            </View>
            <Hint>{t('tolerance.tornadoKey')}</Hint>
          </View>
        </>
      )}
      {drift && (
        <View className="gap-1">
          <Heading>{t('tolerance.drift')}</Heading>
          <Txt testID="drift">{drift}</Txt>
        </View>
      )}
    </View>
  );
}
