import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { NoticeProps } from '../state/notify';
import { useWords } from '../controls/words';
import { IconButton } from '../controls/Button';
import { Display } from '../controls/Display';
import { Txt } from '../controls/Txt';

const ABOVE_TABS = 64;

function Notice({ notice, undo }: NoticeProps): ReactNode {
  const { t } = useWords();
  const undoAndHide = (): void => {
    Toast.hide();
    undo?.();
  };
  return (
    <View className="w-full max-w-xl px-3">
      <Display testID={`toast-${notice}`} className="flex-row items-center rounded border border-edge pl-4">
        <Txt role="alert" aria-live="polite" size="small" className="flex-1 py-3">
          {t(`notice.${notice}`)}
        </Txt>
        {undo && (
          <Pressable
            testID="undo"
            role="button"
            onPress={undoAndHide}
            className="min-h-11 justify-center px-3 active:opacity-60"
          >
            <Txt bold ink="accent">
              {t('action.undo')}
            </Txt>
          </Pressable>
        )}
        <IconButton testID="dismiss" icon="close" label={t('action.close')} onPress={() => Toast.hide()} />
      </Display>
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find it.
const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => (isVisible ? <Notice {...(props as NoticeProps)} /> : null),
};

export function Toasts(): ReactNode {
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      swipeable={false}
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_TABS}
    />
  );
}
