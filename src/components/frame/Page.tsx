import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type PageName, useRoutes } from '../state/routes';
import { useWords } from '../controls/words';
import { IconButton } from '../controls/Button';
import { Txt } from '../controls/Txt';

/** Keeps its content clear of the notch, the home bar and the keyboard. A tab bar clears the home bar itself. */
export function SafeFrame({
  children,
  aboveTabs,
}: PropsWithChildren<{ readonly aboveTabs?: boolean }>): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View role="main" className="flex-1 bg-page" style={padding}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Any screen but the Designer: a title, a way back, and content. */
export function Page({ name, children }: PropsWithChildren<{ readonly name: PageName }>): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  return (
    <SafeFrame>
      <View className="flex-row items-center gap-1 border-b border-line p-1">
        <IconButton testID="back" icon="back" label={t('action.back')} onPress={() => routes.goBack()} />
        <Txt testID={`title-${name}`} role="heading" aria-level={1} size="title" bold className="flex-1">
          {t(`screen.${name}`)}
        </Txt>
      </View>
      {children}
    </SafeFrame>
  );
}
