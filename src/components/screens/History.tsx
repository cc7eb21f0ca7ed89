import { sort } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { FREE_DESIGNS, withRecord } from '../../data/saved/records';
import type { Design } from '../../types/saved';
import { Button } from '../controls/Button';
import { NameSheet } from '../saved/NameSheet';
import { Page } from '../frame/Page';
import { Hint } from '../controls/Txt';
import { ToDesigner } from '../frame/CircuitPage';
import { DesignRow } from '../saved/DesignRow';
import { RecordList } from '../saved/RecordList';
import { useAppState } from '../state/appState';
import { deleteWithUndo } from '../state/notify';
import { useIsPro } from '../state/selectors';
import { useWords } from '../controls/words';

export function History(): ReactNode {
  const { t, language } = useWords();
  const isPro = useIsPro();
  const { designs, services } = useAppState();
  const saved = useStore(designs.store);
  const newestFirst = useMemo(() => sort(saved, ({ createdAt }) => createdAt).reverse(), [saved]);
  const dates = useMemo(
    () => new Intl.DateTimeFormat(language, { year: 'numeric', month: 'short', day: 'numeric' }),
    [language],
  );
  const [renaming, setRenaming] = useState<Design>();
  const close = (): void => setRenaming(undefined);
  const hint = [
    t('history.hint'),
    ...(isPro ? [] : [t('history.used', { used: saved.length, limit: FREE_DESIGNS })]),
  ].join(' ');

  return (
    <Page name="history">
      {saved.length === 0 ? (
        <ToDesigner id="history-empty" message={t('history.empty')} />
      ) : (
        <RecordList
          items={newestFirst}
          header={<Hint className="p-4">{hint}</Hint>}
          row={(design) => <DesignRow design={design} dates={dates} onRename={setRenaming} />}
        />
      )}
      {renaming && (
        <NameSheet
          title={t('history.rename')}
          name={renaming.name}
          onSave={(name) => designs.update(withRecord({ ...renaming, name, updatedAt: services.now() }))}
          onClose={close}
        >
          <Button
            testID="history-delete"
            look="danger"
            label={t('action.delete')}
            onPress={() => {
              close();
              deleteWithUndo(designs, renaming);
            }}
          />
        </NameSheet>
      )}
    </Page>
  );
}
