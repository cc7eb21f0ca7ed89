import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from './words';
import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Txt } from './Txt';

interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  /** A stray tap outside must not throw typed text away. */
  readonly holdsText?: boolean;
}

const ORIENTATIONS = ['portrait', 'landscape'] as const;

export function Sheet({ title, onClose, holdsText, children }: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={[...ORIENTATIONS]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: '#00000099' }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={holdsText}
          onPress={onClose}
          className="flex-1"
          style={{ minHeight: top + 16 }}
        />
        <View
          className="w-full max-w-xl shrink self-center rounded-t-lg bg-page"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center border-b border-line py-1 pl-4 pr-1">
            <Txt role="heading" size="title" bold className="flex-1">
              {title}
            </Txt>
            <IconButton
              testID="close"
              icon="close"
              label={t(holdsText ? 'action.cancel' : 'action.close')}
              onPress={onClose}
            />
          </View>
          <FormScroll className={holdsText ? 'gap-3 p-4' : 'py-1'}>{children}</FormScroll>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
