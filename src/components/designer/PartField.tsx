import { memo, type ReactNode } from 'react';
import { PART_RULES } from '../../data/forms/designer';
import { snappingFor, stepped, usedValue } from '../../data/forms/stepping';
import { partLabel } from '../../data/locales/messages';
import type { Mode, PartName } from '../../types/timer';
import type { Series } from '../../types/values';
import { IconButton } from '../controls/Button';
import { NumberField } from '../controls/NumberField';
import { useStable } from '../controls/useStable';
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
  const [entry, setEntry] = useModeField(mode, part);
  const label = partLabel(part, mode);
  const ohms = part === 'c' ? undefined : usedValue(part, entry, series);

  const step = (direction: 1 | -1): void => {
    onActivate(part);
    setEntry(stepped(part, entry, series, direction));
  };
  const [down, up] = [useStable(() => step(-1)), useStable(() => step(1))];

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
      before={
        <IconButton
          testID={`down-${part}`}
          framed
          icon="minus"
          label={t('field.down', { field: label })}
          onPress={down}
        />
      }
      after={
        <IconButton
          testID={`up-${part}`}
          framed
          icon="plus"
          label={t('field.up', { field: label })}
          onPress={up}
        />
      }
    />
  );
});
