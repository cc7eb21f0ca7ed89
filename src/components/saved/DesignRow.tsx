import { memo, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { mainFigureText, setupText } from '../../data/locales/names';
import type { Words } from '../../data/locales/words';
import { analyse } from '../../data/results/analyse';
import { checkedCircuitOf, circuitOf, leadIn, withDesign } from '../../data/saved/designs';
import { formulaTimes } from '../../data/timer/formula';
import { timesOf, timingOf, usualTerms } from '../../data/timer/times';
import type { Design } from '../../types/saved';
import { Icon } from '../controls/content/Icon';
import { Hint, Txt } from '../controls/content/Txt';
import { IconButton } from '../controls/keys/Button';
import { Row } from '../controls/layout/Row';
import { useWords } from '../controls/words';
import { replaceCircuit } from '../state/actions';
import { useAppState } from '../state/appState';
import { deleteRecord } from '../state/recordActions';
import { goHome, useRoutes } from '../state/routes';

interface DesignRowProps {
  readonly design: Design;
  readonly dates: Intl.DateTimeFormat;
  readonly onRename: (design: Design) => void;
}

const deletePanel = (): ReactNode => (
  <View className="w-32 items-center justify-center bg-danger">
    <Icon name="delete" ink="page" />
  </View>
);

function leadingFigure(design: Design, { t, style }: Words): string {
  const circuit = checkedCircuitOf(design);
  if (!circuit) return t('history.outOfRange');
  const real = leadIn(design) === 'real' ? timingOf(analyse(circuit), 'real') : undefined;
  const times = real ? timesOf(real) : formulaTimes(circuit);
  return `${t(real ? 'answer.real' : 'answer.formula')} ${mainFigureText(usualTerms(circuit.topology, times), times, style)}`;
}

export const DesignRow = memo(function DesignRow({ design, dates, onRename }: DesignRowProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const app = useAppState();

  const load = (): void => {
    replaceCircuit(app, 'loaded', design.name, (form) => withDesign(form, design));
    goHome(routes);
  };
  const rename = (): void => onRename(design);
  const remove = (): void => deleteRecord(app, app.designs, design, design.name);
  const actions: Readonly<Record<string, () => void>> = { activate: load, rename, delete: remove };

  const longPress = Gesture.LongPress().runOnJS(true).onStart(rename);
  // With a mouse, the end of a short swipe is also a click.
  const swiped = useRef(false);

  return (
    <ReanimatedSwipeable
      renderRightActions={deletePanel}
      rightThreshold={90}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      onSwipeableWillOpen={remove}
    >
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} className="flex-row items-center border-b border-line bg-panel pr-1">
          <Row
            testID="history-row"
            onPress={() => !swiped.current && load()}
            accessibilityActions={[
              { name: 'activate' },
              { name: 'rename', label: t('history.rename') },
              { name: 'delete', label: t('action.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
            className="flex-1"
          >
            <View className="flex-1">
              <Txt bold>{design.name}</Txt>
              <Hint>{setupText(circuitOf(design), words)}</Hint>
              <Hint>{`${leadingFigure(design, words)} · ${dates.format(design.updatedAt)}`}</Hint>
            </View>
          </Row>
          <IconButton
            testID="history-more"
            icon="more"
            label={t('history.more', { name: design.name })}
            onPress={rename}
          />
        </View>
      </GestureDetector>
    </ReanimatedSwipeable>
  );
});
