import type { ReactNode } from 'react';
import { View } from 'react-native';
import { circuitFormOf } from '../../data/designer/form';
import { resultsOf } from '../../data/designer/results';
import { isUnchanged } from '../../data/saved/designs';
import { Icon } from '../controls/content/Icon';
import { Txt } from '../controls/content/Txt';
import { useWords } from '../controls/words';
import { useDesigner, useOpenDesign } from '../state/hooks';

/** Names the saved design that is open, and says whether it has been changed since. */
export function OpenDesign(): ReactNode {
  const { t } = useWords();
  const design = useOpenDesign();
  const edited = useDesigner((form) => {
    const circuit = resultsOf(form).analysis?.circuit;
    return design && !(circuit && isUnchanged(design, circuit, circuitFormOf(form)));
  });
  return (
    design && (
      <View testID="open-design" className="-mb-2 flex-row items-center gap-1.5">
        <Icon name="history" ink="muted" size={13} />
        <Txt size="caption" bold numberOfLines={1} className="shrink">
          {design.name}
        </Txt>
        {edited && <Txt size="caption" ink="muted">{` ${t('designer.edited')}`}</Txt>}
      </View>
    )
  );
}
