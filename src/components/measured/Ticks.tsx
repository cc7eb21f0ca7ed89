import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { withOwn } from '../../data/forms/edits';
import { checksOf } from '../../data/measuring/checks';
import { refOf } from '../../data/timer/parts';
import type { Circuit } from '../../types/circuit';
import type { Check } from '../../types/measuring';
import { FieldLabel } from '../controls/FieldLabel';
import { Icon } from '../controls/Icon';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';

/** What has been checked on the bench, and so is no suspect. */
export function Ticks({
  circuit,
  checked,
}: {
  readonly circuit: Circuit;
  readonly checked: readonly Check[];
}): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const { topology } = circuit;
  return (
    <View>
      <FieldLabel label={t('measured.checked')} />
      <View className="flex-row flex-wrap gap-1">
        {checksOf(circuit).map((check) => {
          const ticked = checked.includes(check);
          const name =
            check === 'wiring'
              ? t(topology.oneShot ? 'measured.wiringAndTrigger' : 'measured.wiring')
              : refOf(check, topology);
          return (
            <Pressable
              key={check}
              testID={`checked-${check}`}
              role="checkbox"
              aria-checked={ticked}
              aria-label={check === 'wiring' ? name : t('measured.metered', { part: name })}
              onPress={() =>
                designer.amend((form) => withOwn(form, { [`${check}Checked`]: !ticked || undefined }))
              }
              className={`min-h-11 grow flex-row items-center gap-2 rounded border px-2.5 active:opacity-60 ${ticked ? 'border-accent bg-tint' : 'border-line bg-panel'}`}
            >
              <View className="h-5 w-5 items-center justify-center rounded-sm border border-edge">
                {ticked && <Icon name="check" ink="accent" size={16} />}
              </View>
              <Txt size="small">{name}</Txt>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
