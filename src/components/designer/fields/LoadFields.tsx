import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LOAD_KINDS, type LoadChange, withLoad } from '../../../data/designer/load';
import { LED_COLOURS, LOAD_ENDS } from '../../../data/parts/load';
import { Hint, Txt } from '../../controls/content/Txt';
import { Choice } from '../../controls/inputs/Choice';
import { useWords } from '../../controls/words';
import { useAppState } from '../../state/appState';
import { useOwn } from '../../state/hooks';
import { useFigureText } from '../Figure';
import { CircuitField } from './CircuitField';
import { PartTuner } from './Tuners';

const FIELD_LABELS = { led: 'ledResistor', resistor: 'resistance', coil: 'coilResistance' } as const;

function Delivered(): ReactNode {
  return (
    <Txt size="caption" ink="real" figures className="ml-auto">
      {`${useFigureText('real', 'loadVolts')} · ${useFigureText('real', 'loadCurrent')}`}
    </Txt>
  );
}

/** What the output drives. */
export function LoadFields(): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const [kind, to, colour] = [useOwn('loadKind'), useOwn('loadTo'), useOwn('led')];
  const choose = (changes: LoadChange): void => designer.edit((form) => withLoad(form, changes));
  return (
    <>
      <Choice
        id="load"
        label={t('load.label')}
        options={LOAD_KINDS}
        value={kind}
        name={(option) => t(`load.${option}`)}
        onChange={(loadKind) => choose({ loadKind })}
      />
      {kind !== 'none' && (
        <>
          <View className="flex-row flex-wrap gap-x-3 gap-y-1">
            {kind === 'led' && (
              <Choice
                id="led"
                label={t('load.colour')}
                hideLabel
                options={LED_COLOURS}
                value={colour}
                name={(option) => t(`load.${option}`)}
                onChange={(led) => choose({ led })}
                className="grow"
              />
            )}
            <Choice
              id="load-to"
              label={t('load.to')}
              hideLabel
              options={LOAD_ENDS}
              value={to}
              name={(option) => t(`load.${option}`)}
              onChange={(loadTo) => choose({ loadTo })}
              className="grow"
            />
          </View>
          {to === 'supply' && <Hint testID="load-inverted">{t('load.onWhileLow')}</Hint>}
          <CircuitField
            field="load"
            label={t(`load.${FIELD_LABELS[kind]}`)}
            aside={<Delivered />}
            after={<PartTuner part="load" />}
          />
        </>
      )}
    </>
  );
}
