import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../controls/content/Icon';
import { Heading, Txt } from '../../controls/content/Txt';
import { Row } from '../../controls/layout/Row';
import { type Closable, Sheet } from '../../controls/layout/Sheet';
import { useWords } from '../../controls/words';
import { startNewDesign } from '../../state/actions';
import { useAppState } from '../../state/appState';
import { useIsPro } from '../../state/hooks';
import { type PageName, useRoutes } from '../../state/routes';

type Item = (PageName & IconName) | 'new' | 'redo';

const GROUPS = {
  design: ['reverse', 'new', 'redo'],
  circuit: ['schematic', 'waveform', 'tolerance', 'export', 'notRunning'],
  library: ['history', 'junkbox'],
  app: ['guide', 'settings', 'upgrade'],
} as const satisfies Record<string, readonly Item[]>;

function MenuItem({ item, onClose }: Closable & { readonly item: Item }): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const app = useAppState();
  const isPro = useIsPro();
  const { history, redo } = app.forms.designer;
  const disabled = useStore(history, ({ future }) => item === 'redo' && future.length === 0);
  const { testID, label, act } =
    item === 'new'
      ? { testID: 'new-design', label: t('action.newDesign'), act: () => startNewDesign(app) }
      : item === 'redo'
        ? { testID: 'redo-edit', label: t('action.redo'), act: redo }
        : {
            testID: `open-${item}`,
            label: item === 'upgrade' && isPro ? t('pro.title') : t(`screen.${item}`),
            act: () => routes.navigate(item),
          };
  const locked = item === 'tolerance' && !isPro;
  return (
    <Row
      testID={testID}
      disabled={disabled}
      aria-label={locked ? t('pro.locked', { feature: label }) : label}
      onPress={() => {
        onClose();
        act();
      }}
      className={`min-w-[50%] ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={item} ink="accent" />
      <Txt size="small">{label}</Txt>
      {locked && <Icon name="locked" ink="muted" size={14} />}
    </Row>
  );
}

export function MenuSheet({ onClose }: Closable): ReactNode {
  const { t } = useWords();
  return (
    <Sheet title={t('action.menu')} onClose={onClose}>
      {(Object.keys(GROUPS) as (keyof typeof GROUPS)[]).map((group) => (
        <View key={group} className="pt-2">
          <Heading size="caption" ink="muted" className="px-4">
            {t(`menu.${group}`)}
          </Heading>
          <View className="flex-row flex-wrap">
            {GROUPS[group].map((item) => (
              <MenuItem key={item} item={item} onClose={onClose} />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
