import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { DISPLAY_TEXT_SCALE } from '../controls/theme';
import { Txt } from '../controls/Txt';
import { useIsEditing } from '../controls/UnitKeys';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useRoutes } from '../state/routes';

function PageKey({
  page,
  label,
  withIcon,
}: {
  readonly page: 'solve' | 'measured';
  readonly label: string;
  readonly withIcon: boolean;
}): ReactNode {
  const routes = useRoutes();
  return (
    <Pressable
      testID={`open-${page}`}
      role="button"
      onPress={() => routes.navigate(page)}
      className="min-h-11 flex-row items-center gap-1.5 rounded px-2 active:bg-tint"
    >
      {withIcon && <Icon name={page} ink="accent" size={16} />}
      <Txt size="small" bold ink="accent" maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
        {label}
      </Txt>
    </Pressable>
  );
}

/** The row of keys along the foot of the display. When `cramped`, it makes way while a field is edited. */
export function DisplayKeys({
  width,
  cramped,
}: {
  readonly width: number;
  readonly cramped: boolean;
}): ReactNode {
  const { t } = useWords();
  const { store, fit } = useAppState().view;
  const onGraph = useStore(store, ({ shows }) => shows === 'graph');
  if (useIsEditing() && cramped) return null;
  return (
    <View className="flex-row items-center border-t border-line px-1">
      <IconButton
        testID="flip"
        icon={onGraph ? 'schematic' : 'waveform'}
        ink="accent"
        label={t(onGraph ? 'designer.showSchematic' : 'designer.showGraph')}
        onPress={() => store.setState({ shows: onGraph ? 'schematic' : 'graph' })}
      />
      {onGraph && <IconButton testID="fit" icon="fit" ink="accent" label={t('designer.fit')} onPress={fit} />}
      <View className="flex-1" />
      <PageKey page="solve" label={t('designer.solve')} withIcon={width > 360} />
      <PageKey page="measured" label={t('screen.measured')} withIcon={width > 360} />
    </View>
  );
}
