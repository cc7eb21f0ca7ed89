import { memo, type ReactNode } from 'react';
import { PART_RULES } from '../../data/forms/designer';
import { snappingFor, stepped, usedValue } from '../../data/forms/stepping';
import { partLabel } from '../../data/locales/messages';
import type { Mode, PartName } from '../../types/timer';
import type { Series } from '../../types/values';
import { IconButton } from '../controls/Button';
import { NumberField } from '../controls/NumberField';
import { useStable } from '../controls/useStable';
import { useWords } from '../controls/words';
import { Bands } from './Bands';
import { useModeField } from './useModeField';

const WAYS = { down: { icon: 'minus', direction: -1 }, up: { icon: 'plus', direction: 1 } } as const;

interface StepKeyProps {
  readonly part: PartName;
  readonly label: string;
  readonly way: keyof typeof WAYS;
  readonly onStep: (direction: 1 | -1) => void;
}

const StepKey = memo(function StepKey({ part, label, way, onStep }: StepKeyProps): ReactNode {
  const { t } = useWords();
  const { icon, direction } = WAYS[way];
  return (
    <IconButton
      testID={`${way}-${part}`}
      framed
      icon={icon}
      label={t(`field.${way}`, { field: label })}
      onPress={() => onStep(direction)}
    />
  );
});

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
  const [entry, setEntry] = useModeField(mode, part);
  const label = partLabel(part, mode);
  const ohms = part === 'c' ? undefined : usedValue(part, entry, series);

  const step = useStable((direction: 1 | -1): void => {
    onActivate(part);
    setEntry(stepped(part, entry, series, direction));
  });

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
      before={<StepKey part={part} label={label} way="down" onStep={step} />}
      after={<StepKey part={part} label={label} way="up" onStep={step} />}
    />
  );
});
