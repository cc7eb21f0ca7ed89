import type { ReactNode } from 'react';
import { dutyRule, mainField, mainRule } from '../../data/forms/signal';
import type { Topology } from '../../types/circuit';
import type { SignalForm } from '../../types/forms';
import type { Answer } from '../../types/timer';
import { Choice } from '../controls/inputs/Choice';
import { NumberField, type NumberFieldProps } from '../controls/inputs/NumberField';
import { useWords } from '../controls/words';

interface SignalFieldProps extends Partial<
  Pick<NumberFieldProps, 'label' | 'placeholder' | 'required' | 'autoFocus'>
> {
  readonly id: string;
  readonly form: SignalForm;
  readonly keepsDigits?: boolean;
  readonly onChange: (changes: Partial<SignalForm>) => void;
}

/** A frequency or period, or a monostable's pulse. */
export function MainField({
  form,
  topology,
  keepsDigits,
  onChange,
  ...field
}: SignalFieldProps & { readonly topology: Topology }): ReactNode {
  const { t } = useWords();
  const name = mainField(topology);
  return (
    <NumberField
      {...field}
      key={name}
      testID={field.id}
      label={field.label ?? t(topology.oneShot ? 'monoFigure.high' : 'signal.rate')}
      entry={form[name]}
      rule={{ ...mainRule(topology), keepsDigits }}
      onChange={(entry) => onChange({ [name]: entry })}
    />
  );
}

export function DutyField({ form, keepsDigits, onChange, ...field }: SignalFieldProps): ReactNode {
  const { t } = useWords();
  return (
    <NumberField
      placeholder={t('signal.optional')}
      {...field}
      testID={field.id}
      label={field.label ?? t('signal.duty')}
      entry={form.duty}
      rule={{ ...dutyRule(form), keepsDigits }}
      onChange={(duty) => onChange({ duty })}
    />
  );
}

const AIMS = ['real', 'formula'] as const;

interface AimChoiceProps {
  readonly id: string;
  readonly value: Answer;
  readonly onChange: (aim: Answer) => void;
}

export function AimChoice(props: AimChoiceProps): ReactNode {
  const { t } = useWords();
  return <Choice {...props} label={t('signal.aim')} options={AIMS} name={(aim) => t(`answer.${aim}`)} />;
}
