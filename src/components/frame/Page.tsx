import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SMALL, Txt } from '../controls/content/Txt';
import { UnitKeys } from '../controls/inputs/UnitKeys';
import { IconButton } from '../controls/keys/Button';
import { KeyboardAvoidingView } from '../controls/layout/keyboard';
import { useTapGuard } from '../controls/layout/TapGuard';
import { useWords } from '../controls/words';
import { type PageName, useRoutes } from '../state/routes';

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
  useTapGuard();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-padding.paddingBottom}
      style={{ flex: 1 }}
    >
      <View role="main" className="flex-1 bg-page" style={padding}>
        <View className="flex-1">
          {children}
          <UnitKeys />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const [EDGE, FAR_ENOUGH] = [24, 80];

/** A tab navigator has no swipe back of its own. Android and browsers bring theirs. */
function SwipeBack({ children }: PropsWithChildren): ReactNode {
  const routes = useRoutes();
  if (Platform.OS !== 'ios') return children;
  const swipe = Gesture.Pan()
    .withTestId('swipe-back')
    .runOnJS(true)
    .hitSlop({ left: 0, width: EDGE })
    .activeOffsetX(10)
    .failOffsetY([-10, 10])
    .onEnd(({ translationX }) => translationX > FAR_ENOUGH && routes.goBack());
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} className="flex-1">
        {children}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  readonly name: PageName;
  readonly subtitle?: string;
}

/** Any screen but the Designer: a title, a way back, and content. */
export function Page({ name, subtitle, children }: PropsWithChildren<PageProps>): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  return (
    <SafeFrame>
      <SwipeBack>
        <View className="flex-row items-center gap-1 border-b border-line p-1">
          <IconButton testID="back" icon="back" label={t('action.back')} onPress={() => routes.goBack()} />
          <View className="flex-1">
            <Txt testID={`title-${name}`} role="heading" aria-level={1} size="title" bold>
              {t(`screen.${name}`)}
            </Txt>
            {subtitle && (
              <Txt {...SMALL} ink="muted">
                {subtitle}
              </Txt>
            )}
          </View>
        </View>
        {children}
      </SwipeBack>
    </SafeFrame>
  );
}
