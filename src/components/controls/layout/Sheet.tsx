import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import { Modal, Pressable, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from '../content/Txt';
import { UnitKeys, UnitKeysProvider } from '../inputs/UnitKeys';
import { IconButton } from '../keys/Button';
import { useWords } from '../words';
import { FormScroll } from './FormScroll';
import { KeyboardAvoidingView } from './keyboard';
import { Guarded, useTapGuard } from './TapGuard';

export interface Closable {
  readonly onClose: () => void;
}

interface SheetProps extends Closable {
  readonly title: string;
  /**
   * Set if the sheet has fields. A tap outside then does not close it, and it hangs from the top: the scroll view
   * measures a field before the keyboard opens, and would scroll it away if the keyboard then lifted it.
   */
  readonly holds?: 'text' | 'numbers';
  /** What is typed applies at once, so closing it cancels nothing. */
  readonly live?: boolean;
  /** Focused once the sheet is up. `autoFocus` comes too early on Android, and selects nothing on iOS. */
  readonly firstField?: RefObject<TextInput | null>;
}

export function Sheet({
  title,
  onClose,
  holds,
  live,
  firstField,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  useTapGuard();
  return (
    <Modal
      testID="sheet"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
      onShow={() => firstField?.current?.focus()}
    >
      <Guarded>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: '#00000099' }}>
          {!holds && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              className="flex-1"
              style={{ minHeight: top + 16 }}
            />
          )}
          <View
            className={`w-full max-w-xl shrink self-center overflow-hidden bg-page ${holds ? 'rounded-b-lg' : 'rounded-t-lg'}`}
            style={holds ? { paddingTop: top, marginBottom: bottom } : { paddingBottom: bottom }}
          >
            <View className="flex-row items-center border-b border-line py-1 pl-4 pr-1">
              <Txt role="heading" size="title" bold className="flex-1">
                {title}
              </Txt>
              <IconButton
                testID="close"
                icon="close"
                label={t(holds && !live ? 'action.cancel' : 'action.close')}
                onPress={onClose}
              />
            </View>
            <UnitKeysProvider>
              <FormScroll typed={holds === 'numbers'} className={holds ? 'gap-3 p-4' : 'py-1'}>
                {children}
              </FormScroll>
              <UnitKeys />
            </UnitKeysProvider>
          </View>
        </KeyboardAvoidingView>
      </Guarded>
    </Modal>
  );
}
