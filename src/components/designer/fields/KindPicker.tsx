import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { capacitorOf, circuitFormOf } from '../../../data/designer/form';
import { C_TOLERANCE } from '../../../data/forms/tolerance';
import { partText } from '../../../data/locales/names';
import { dielectricOf, kindOf, tolerancePctOf } from '../../../data/parts/capacitors';
import { entryOf } from '../../../data/values/entry';
import { formatPart } from '../../../data/values/format';
import { ToleranceInput } from '../../circuit/ToleranceInput';
import { Icon } from '../../controls/content/Icon';
import { Txt } from '../../controls/content/Txt';
import { DielectricChoice } from '../../controls/inputs/DielectricChoice';
import { type Closable, Sheet } from '../../controls/layout/Sheet';
import { useWords } from '../../controls/words';
import { useDesigner, useEditOwn, useOwn } from '../../state/hooks';

const useCapacitor = <Picked,>(pick: (capacitor: ReturnType<typeof capacitorOf>) => Picked): Picked =>
  useDesigner((form) => pick(capacitorOf(circuitFormOf(form))));

function KindSheet({ onClose }: Closable): ReactNode {
  const { t } = useWords();
  const editOwn = useEditOwn();
  const typed = useDesigner((form) => circuitFormOf(form).tolerances.cTolPct);
  const usual = entryOf(useCapacitor(kindOf).tolerancePct, 'percent');
  return (
    <Sheet title={t('graph.capacitor')} onClose={onClose} holds="numbers" live>
      <DielectricChoice
        id="kind"
        value={useCapacitor(dielectricOf)}
        onChange={(dielectric) => editOwn({ dielectric })}
      />
      <ToleranceInput field="cTolPct" id="c" entry={typed ?? usual} rule={C_TOLERANCE} />
    </Sheet>
  );
}

/** C's kind, with its tolerance or its measured value. A tap changes them. */
export function KindPicker(): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const [open, setOpen] = useState(false);
  const measuredC = useOwn('measuredC');
  const [kind, pct] = [t(`dielectric.${useCapacitor(dielectricOf)}`), useCapacitor(tolerancePctOf)];
  const wrong = useDesigner((form) => {
    const own = circuitFormOf(form);
    return own.tolerances.cTolPct !== undefined && capacitorOf(own).cTolPct === undefined;
  });
  const text = wrong
    ? t('designer.fixTolerance')
    : measuredC
      ? `${kind} · ${t('designer.measuredC', { value: partText('c', measuredC, words) })}`
      : `${kind} ±${formatPart(pct, 'percent', style)}`;
  return (
    <>
      <Pressable
        testID="kind-picker"
        role="button"
        aria-label={t('dielectric.choose', { kind: text })}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className="ml-auto min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <Txt size="small" bold className="shrink text-right">
          {'C '}
          <Txt testID="capacitor-note" size="small" ink={wrong ? 'danger' : measuredC ? 'real' : 'accent'}>
            {text}
          </Txt>
        </Txt>
        <Icon name="open" ink="accent" size={16} />
      </Pressable>
      {open && <KindSheet onClose={() => setOpen(false)} />}
    </>
  );
}
