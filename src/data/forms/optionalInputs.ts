import type { Chip } from '../../types/chip';
import type { OptionalInput, Topology } from '../../types/circuit';
import type { CircuitForm } from '../../types/forms';
import type { Design } from '../../types/saved';
import type { FieldRule, Quantity } from '../../types/values';
import { thresholdVolts } from '../timer/levels';
import { controlRule, loadRule, TRIGGER } from './rules';

interface OptionalInputSpec {
  readonly quantity: Quantity;
  /** Its name in a stored design. */
  readonly storedAs: keyof Design;
  /** The field's limits. Gives nothing while the field is hidden, as the load's is until a kind of load is chosen. */
  readonly rule: (chip: Chip, vcc: number | undefined, own: CircuitForm) => FieldRule | undefined;
  /** Which circuits have this field. Without it, all do. */
  readonly suits?: (topology: Topology) => boolean;
  /** Gives the field a slider, which sits at this value while the field is empty. */
  readonly restsAt?: (vcc: number) => number;
}

/** The Designer's fields that may be left empty. Each one's label is the string `field.<name>`. */
export const OPTIONAL_INPUTS: Readonly<Record<OptionalInput, OptionalInputSpec>> = {
  vctl: {
    quantity: 'voltage',
    storedAs: 'pwmControl',
    rule: controlRule,
    restsAt: (vcc) => thresholdVolts({ vcc }),
  },
  trigger: { quantity: 'time', storedAs: 'trigger', rule: () => TRIGGER, suits: ({ oneShot }) => oneShot },
  load: {
    quantity: 'resistance',
    storedAs: 'load',
    rule: (_chip, _vcc, own) => (own.loadKind === 'none' ? undefined : loadRule(own)),
  },
};

export const OPTIONAL_INPUT_NAMES = Object.keys(OPTIONAL_INPUTS) as OptionalInput[];

export const optionalInputsOf = (topology: Topology): OptionalInput[] =>
  OPTIONAL_INPUT_NAMES.filter((name) => OPTIONAL_INPUTS[name].suits?.(topology) ?? true);
