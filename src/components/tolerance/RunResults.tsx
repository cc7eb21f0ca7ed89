import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { drawHistogram, drawTornadoBar } from '../../data/drawings/charts';
import { partLabel } from '../../data/locales/messages';
import { toleranceSummary } from '../../data/locales/toleranceSummary';
import { measureQuantity } from '../../data/timer/times';
import { formatRounded } from '../../data/values/format';
import type { Circuit } from '../../types/timer';
import type { ToleranceRun } from '../../types/tolerance';
import { Caution } from '../controls/Caution';
import { Plate } from '../controls/Plate';
import { CELL, TableHead, TableRow } from '../controls/TableRow';
import { Heading, Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';

export const RunResults = memo(function RunResults({
  circuit,
  run,
}: {
  readonly circuit: Circuit;
  readonly run: ToleranceRun;
}): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const { mode } = circuit;
  const { conditions, corners, stalls, drift, chipError } = toleranceSummary(circuit, run, words);
  const histogram = t('tolerance.histogram', { runs: run.tolerances.runs });

  return (
    <View className="gap-6 pt-2">
      <View className="gap-2">
        <Heading>{t('tolerance.corners')}</Heading>
        <View>
          <TableHead titles={[t('tolerance.min'), t('tolerance.max')]} />
          {corners.map((row, index) => (
            <TableRow key={row.label} label={row.label}>
              {(['min', 'max'] as const).map((end) => (
                <Txt key={end} {...CELL} testID={`${index === 0 ? 'corner' : 'duty'}-${end}`}>
                  {row[end]}
                </Txt>
              ))}
            </TableRow>
          ))}
        </View>
        {stalls && <Caution testID="corner-stalls" text={stalls} />}
        <Hint>{`${conditions} ${chipError}`}</Hint>
      </View>
      {run.samples.length > 0 && (
        <>
          <View className="gap-2">
            <Heading>{histogram}</Heading>
            <Plate
              testID="histogram"
              label={histogram}
              draw={(width) => drawHistogram(run.samples, measureQuantity(mode), width, words)}
            />
          </View>
          <View className="gap-2">
            <Heading>{t('tolerance.tornado')}</Heading>
            <View>
              {run.sensitivities.map((row) => (
                <View key={row.part} testID="tornado-row" className="flex-row items-center">
                  <Txt size="small" bold maxFontSizeMultiplier={1.3} className="w-8">
                    {`${partLabel(row.part, mode)} `}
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
});
