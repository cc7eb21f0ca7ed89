import { memo, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { withCircuit } from '../../data/forms/designer';
import { setupText } from '../../data/locales/messages';
import { circuitOf } from '../../data/saved/records';
import { formulaTimes } from '../../data/timer/formula';
import { measure, measureQuantity } from '../../data/timer/times';
import { formatResult } from '../../data/values/format';
import type { Design } from '../../types/saved';
import { IconButton } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Row } from '../controls/Row';
import { Hint, Txt } from '../controls/Txt';
import { useAppState } from '../state/appState';
import { deleteWithUndo } from '../state/notify';
import { useRoutes } from '../state/routes';
import { useWords } from '../controls/words';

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

export const DesignRow = memo(function DesignRow({ design, dates, onRename }: DesignRowProps): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const routes = useRoutes();
  const { designer, designs } = useAppState();
  const circuit = circuitOf(design);
  const { mode } = circuit;
  const main = formatResult(measure(mode, formulaTimes(circuit)), measureQuantity(mode), style);

  const load = (): void => {
    designer.setState((form) => withCircuit(form, circuit, design.series, design.id));
    routes.navigate('designer');
  };
  const rename = (): void => onRename(design);
  const remove = (): void => deleteWithUndo(designs, design);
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
              <Hint>{setupText(circuit, words)}</Hint>
              <Hint>{`${main} · ${dates.format(design.createdAt)}`}</Hint>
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
