import type { ReactNode } from 'react';
import { PIN_NAMES } from '../../data/circuits/wiring';
import { drawPinout, DUAL_PIN_NAMES } from '../../data/drawings/pinout';
import { Plate } from '../controls/content/Plate';
import { useWords } from '../controls/words';

/** The package from above: eight pins, or a dual timer's fourteen. */
export function Pinout({ dual }: { readonly dual?: boolean }): ReactNode {
  const { t } = useWords();
  const names = dual ? DUAL_PIN_NAMES : PIN_NAMES;
  const pins = names.map((name, index) => `${index + 1} ${name}`).join(', ');
  return (
    <Plate
      testID={dual ? 'pinout-dual' : 'pinout'}
      label={dual ? pins : `${t('guide.pinout.label')}: ${pins}`}
      draw={() => drawPinout(names)}
      maxWidth={340}
    />
  );
}
