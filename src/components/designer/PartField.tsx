import { memo, type ReactNode, useMemo } from 'react';
import { PART_RULES } from '../../data/forms/designer';
import { snappingFor, stepped, usedValue } from '../../data/forms/stepping';
import { partLabel } from '../../data/locales/messages';
import type { Mode, PartName } from '../../types/timer';
import type { Series } from '../../types/values';
import { IconButton } from '../controls/Button';
import { NumberField } from '../controls/NumberField';
import { useAppState } from '../state/appState';
import { useWords } from '../state/words';
import { Bands } from './Bands';
import { useModeField } from './useModeField';

interface PartFieldProps {
  readonly mode: Mode;
  readonly part: PartName;
  readonly series: Series;
  readonly onActivate: (part: PartName) => void;
}

export const PartField = memo(function PartField({
  mode,
  part,
  series,
  onActivate,
}: PartFieldProps): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState();
  const [entry, setEntry] = useModeField(mode, part);
  const label = partLabel(part, mode);
  const ohms = part === 'c' ? undefined : usedValue(part, entry, series);

  // The keys read the entry when pressed, so that typing does not render them again.
  const [down, up] = useMemo(
    () =>
      (['down', 'up'] as const).map((way) => (
        <IconButton
          key={way}
          testID={`${way}-${part}`}
          framed
          icon={way === 'up' ? 'plus' : 'minus'}
          label={t(`field.${way}`, { field: label })}
          onPress={() => {
            onActivate(part);
            setEntry(stepped(part, designer.getState().modes[mode][part], series, way === 'up' ? 1 : -1));
          }}
        />
      )),
    [designer, label, mode, onActivate, part, series, setEntry, t],
  );

  return (
    <NumberField
      id={part}
      label={label}
      entry={entry}
      rule={PART_RULES[part]}
      series={snappingFor(part, series)}
      onChange={setEntry}
      onEnter={() => onActivate(part)}
      aside={ohms !== undefined && <Bands id={part} ohms={ohms} series={series} />}
      before={down}
      after={up}
    />
  );
});
