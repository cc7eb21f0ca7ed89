import { type ReactNode, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Txt } from '../controls/content/Txt';
import { UNIT_KEYS_HEIGHT, useIsEditing } from '../controls/inputs/UnitKeys';
import { IconButton } from '../controls/keys/Button';
import { Display } from '../controls/layout/Display';
import { KeyboardStickyView } from '../controls/layout/keyboard';
import { useShield } from '../controls/layout/TapGuard';
import { useAnnouncement } from '../controls/useAnnouncement';
import { useStable } from '../controls/useStable';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import type { Notice } from '../state/notices';
import { TAB_BAR_HEIGHT } from './ModeTabs';

const [BRIEF_MS, LONG_MS] = [2500, 10_000];
/** A confirmation stays long enough to be read. */
const MS_PER_CHARACTER = 60;
/** How many of the things that can be undone are named at once. */
const MOST_NAMED = 3;

interface ToastProps {
  /** The first is the one that the action is for. */
  readonly notices: readonly Notice[];
  readonly action?: { readonly testID: string; readonly label: string; readonly onPress: () => void };
  readonly onClose: () => void;
}

function Toast({ notices, action, onClose }: ToastProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const [first] = notices as [Notice];
  const texts = notices.map(({ name, values }) => {
    const filled = typeof values === 'function' ? values(words) : values;
    return t(`notice.${name}`, filled as never) as unknown as string;
  });
  const close = useStable(onClose);
  const shield = useShield();
  const once = (act: () => void) => (): void => {
    shield();
    act();
  };
  useAnnouncement(texts[0]);
  const stays = first.brief ? Math.max(BRIEF_MS, MS_PER_CHARACTER * texts[0]!.length) : LONG_MS;
  useEffect(() => {
    const timer = setTimeout(close, stays);
    return () => clearTimeout(timer);
  }, [first, stays, close]);

  return (
    <Display
      testID={`toast-${first.name}`}
      className="w-full max-w-xl flex-row items-center rounded border border-edge pl-4"
    >
      <View role="alert" className="flex-1 py-2">
        {texts.map((text, index) => (
          <Txt key={index} size="small" ink={index === 0 ? 'text' : 'muted'}>
            {text}
          </Txt>
        ))}
      </View>
      {action && (
        <Pressable
          testID={action.testID}
          role="button"
          onPress={once(action.onPress)}
          className="min-h-11 justify-center px-3 active:opacity-60"
        >
          <Txt bold ink="accent">
            {action.label}
          </Txt>
        </Pressable>
      )}
      <IconButton testID="dismiss" icon="close" label={t('action.close')} onPress={once(onClose)} />
    </Display>
  );
}

/** They stand above the tabs and the unit keys, and ride up with the keyboard. */
export function Toasts(): ReactNode {
  const { t } = useWords();
  const { store } = useAppState().notices;
  const { notice, undoable } = useStore(store);
  const below = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;
  const overKeys = useIsEditing() ? UNIT_KEYS_HEIGHT : 0;
  const closeNotice = (): void => store.setState({ notice: undefined });
  const retry = (): void => {
    closeNotice();
    notice?.retry?.();
  };
  const undo = (): void => {
    store.setState({ undoable: undoable.slice(0, -1) });
    undoable.at(-1)!.undo();
  };

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: below }}
      style={{
        position: 'absolute',
        left: 12,
        right: 12,
        bottom: below + overKeys + 4,
        alignItems: 'center',
        gap: 4,
      }}
    >
      {notice && (
        <Toast
          notices={[notice]}
          action={notice.retry && { testID: 'retry', label: t('action.retry'), onPress: retry }}
          onClose={closeNotice}
        />
      )}
      {undoable.length > 0 && (
        <Toast
          notices={undoable.slice(-MOST_NAMED).reverse()}
          action={{ testID: 'undo', label: t('action.undo'), onPress: undo }}
          onClose={() => store.setState({ undoable: [] })}
        />
      )}
    </KeyboardStickyView>
  );
}
