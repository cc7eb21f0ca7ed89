import { sort } from 'd3-array';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { partText } from '../../data/locales/names';
import type { JunkCap } from '../../types/saved';
import { EmptyState } from '../controls/content/EmptyState';
import { Hint, Txt } from '../controls/content/Txt';
import { Button } from '../controls/keys/Button';
import { Row } from '../controls/layout/Row';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';
import { CapacitorSheet } from '../saved/CapacitorSheet';
import { ForeignNote } from '../saved/ForeignNote';
import { RecordList } from '../saved/RecordList';
import { Unread } from '../saved/Unread';
import { useAppState } from '../state/appState';

interface CapacitorRowProps {
  readonly cap: JunkCap;
  readonly onEdit: (cap: JunkCap) => void;
}

const CapacitorRow = memo(function CapacitorRow({ cap, onEdit }: CapacitorRowProps): ReactNode {
  const words = useWords();
  const { t } = words;
  return (
    <Row testID="junkbox-row" onPress={() => onEdit(cap)} className="border-b border-line bg-panel">
      <View className="flex-1">
        <Txt bold figures>
          {partText('c', cap.value, words)}
        </Txt>
        <Hint>{[t(`dielectric.${cap.dielectric}`), cap.note].filter(Boolean).join(' · ')}</Hint>
      </View>
      <Hint>{t('junkbox.stock', { quantity: cap.quantity })}</Hint>
    </Row>
  );
});

export function Junkbox(): ReactNode {
  const { t } = useWords();
  const { junkbox } = useAppState();
  const { records, foreign } = useStore(junkbox.store);
  const isRead = useStore(junkbox.isRead);
  const caps = useMemo(() => sort(records, ({ value }) => value), [records]);
  const [editing, setEditing] = useState<JunkCap | 'new'>();
  const add = (): void => setEditing('new');

  return (
    <Page name="junkbox">
      <ForeignNote total={foreign.length} />
      {!isRead && <Unread id="junkbox" list={junkbox} />}
      {caps.length === 0 ? (
        isRead && (
          <EmptyState
            id="junkbox-empty"
            message={t('junkbox.empty')}
            action={t('junkbox.addFirst')}
            onPress={add}
          />
        )
      ) : (
        <>
          <View className="w-full max-w-2xl self-center p-4">
            <Button testID="junkbox-add" look="primary" icon="plus" label={t('junkbox.add')} onPress={add} />
          </View>
          <RecordList items={caps} row={(cap) => <CapacitorRow cap={cap} onEdit={setEditing} />} />
        </>
      )}
      {editing && (
        <CapacitorSheet cap={editing === 'new' ? undefined : editing} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}
