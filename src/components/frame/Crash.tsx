import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { EmptyState } from '../controls/content/EmptyState';
import { Button } from '../controls/keys/Button';
import { useWords } from '../controls/words';
import { startNewDesign } from '../state/actions';
import { useAppState } from '../state/appState';

/** All state lives above the screens, so going back loses nothing. A new design is the way out if that fails too. */
export function Crash({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useWords();
  const app = useAppState();
  const afresh = (): void => {
    startNewDesign(app);
    resetErrorBoundary();
  };
  return (
    <View role="main" className="flex-1 items-center justify-center">
      <EmptyState
        id="crash"
        message={t('crash.message')}
        action={t('action.toDesigner')}
        onPress={() => resetErrorBoundary()}
      />
      <Button testID="crash-new" label={t('action.newDesign')} onPress={afresh} />
    </View>
  );
}
