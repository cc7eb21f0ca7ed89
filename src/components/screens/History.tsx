import { sort } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { FREE_DESIGNS } from '../../data/saved/designs';
import type { Design } from '../../types/saved';
import { Hint } from '../controls/content/Txt';
import { Button } from '../controls/keys/Button';
import { useWords } from '../controls/words';
import { ToDesigner } from '../frame/CircuitPage';
import { Page } from '../frame/Page';
import { DesignRow } from '../saved/DesignRow';
import { ForeignNote } from '../saved/ForeignNote';
import { NameSheet } from '../saved/NameSheet';
import { RecordList } from '../saved/RecordList';
import { Unread } from '../saved/Unread';
import { useAppState } from '../state/appState';
import { useIsPro } from '../state/hooks';
import { deleteRecord, updateRecord } from '../state/recordActions';

export function History(): ReactNode {
  const { t, region } = useWords();
  const isPro = useIsPro();
  const app = useAppState();
  const { designs, services } = app;
  const { records: saved, foreign } = useStore(designs.store);
  const isRead = useStore(designs.isRead);
  const newestFirst = useMemo(() => sort(saved, ({ updatedAt }) => updatedAt).reverse(), [saved]);
  const dates = useMemo(
    () => new Intl.DateTimeFormat(region.tag, { year: 'numeric', month: 'short', day: 'numeric' }),
    [region],
  );
  const [renaming, setRenaming] = useState<Design>();
  const close = (): void => setRenaming(undefined);
  const rename = (design: Design, name: string): void =>
    updateRecord(app, designs, [design], { ...design, name, updatedAt: services.now() }, name);
  const usage = t(saved.length > FREE_DESIGNS ? 'history.overLimit' : 'history.used', {
    used: saved.length,
    limit: FREE_DESIGNS,
  });
  const hint = isPro || !isRead ? t('history.hint') : `${t('history.hint')} ${usage}`;

  return (
    <Page name="history">
      <ForeignNote total={foreign.length} />
      {!isRead && <Unread id="history" list={designs} />}
      {saved.length === 0 ? (
        isRead && <ToDesigner id="history-empty" message={t('history.empty')} />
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
          own={renaming}
          actionsFor={() => [
            { testID: 'save-confirm', label: t('action.save'), onSave: (name) => rename(renaming, name) },
          ]}
          onClose={close}
        >
          <Button
            testID="history-delete"
            look="danger"
            label={t('action.delete')}
            onPress={() => {
              close();
              deleteRecord(app, designs, renaming, renaming.name);
            }}
          />
        </NameSheet>
      )}
    </Page>
  );
}
