import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { PART_RULES } from '../../data/forms/designer';
import { sliderStops, usedValue } from '../../data/forms/stepping';
import { partLabel } from '../../data/locales/messages';
import { entryOf } from '../../data/values/entry';
import { formatPart } from '../../data/values/format';
import { nearestIndex } from '../../data/values/series';
import type { Mode, PartName } from '../../types/timer';
import type { Series } from '../../types/values';
import { StopSlider } from '../controls/StopSlider';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useModeField } from './useModeField';

interface PartSliderProps {
  readonly mode: Mode;
  readonly part: PartName;
  readonly series: Series;
}

function Sweep({ mode, part, series, label }: PartSliderProps & { readonly label: string }): ReactNode {
  const { style } = useWords();
  const [entry, setEntry] = useModeField(mode, part);
  const stops = useMemo(() => sliderStops(part, series), [part, series]);
  const value = usedValue(part, entry, series);
  return (
    <StopSlider
      testID="slider"
      label={label}
      valueText={formatPart(value, PART_RULES[part].quantity, style)}
      stop={nearestIndex(stops, value ?? 0)}
      last={stops.length - 1}
      onChange={(stop) => setEntry(entryOf(stops[stop], entry.unit))}
    />
  );
}

/** Sweeps the part that was touched last. It has one place on the screen, so nothing shifts when that changes. */
export function PartSlider(props: PartSliderProps): ReactNode {
  const { t } = useWords();
  const field = partLabel(props.part, props.mode);
  return (
    <View className="flex-row items-center gap-1">
      <Txt size="small" ink="accent" bold className="min-w-11 text-center">
        {field}
      </Txt>
      <Sweep {...props} label={t('field.slider', { field })} />
    </View>
  );
}
