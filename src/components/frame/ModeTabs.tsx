import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { MODES } from '../../data/circuits/table';
import type { Mode } from '../../types/circuit';
import { Picture } from '../controls/content/Picture';
import { SMALL, Txt } from '../controls/content/Txt';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';

export const TAB_BAR_HEIGHT = 53;

const GLYPHS: Readonly<Record<Mode, string>> = {
  astable: 'M1 14h3V2h8v12h8V2h8v12h3',
  mono: 'M1 14h9V2h12v12h9',
  pwm: 'M1 14h2V2h3v12h5V2h6v12h3V2h9v12h2',
};

/** The tab bar. The other screens are routes of the same navigator, and show none. */
export function ModeTabs({ state, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const current = useStore(designer, (form) => form.mode);
  if (state.routes[state.index]!.name !== 'designer') return null;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-panel"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {MODES.map((mode) => {
        const selected = mode === current;
        const ink = selected ? 'accent' : 'muted';
        return (
          <Pressable
            key={mode}
            testID={`tab-${mode}`}
            role="tab"
            aria-selected={selected}
            onPress={() => designer.amend((form) => ({ ...form, mode }))}
            className={`min-h-[52px] flex-1 items-center justify-center gap-1 border-t-2 active:bg-tint ${selected ? 'border-accent' : 'border-panel'}`}
          >
            <Picture
              drawing={{
                width: 32,
                height: 16,
                strokes: [{ d: GLYPHS[mode], stroke: ink, width: 1.75 }],
                labels: [],
              }}
            />
            <Txt {...SMALL} ink={ink} bold={selected}>
              {t(`mode.${mode}`)}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}
