import { type ReactNode, useState } from 'react';
import { restoredText } from '../../data/locales/restoreText';
import { backupOf } from '../../data/saved/backup';
import { MAX_BACKUP_MEGABYTES, openBackup, type Restore, restoreBackup } from '../../data/saved/restore';
import { Button } from '../controls/keys/Button';
import { Pair } from '../controls/layout/Pair';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useShare } from '../state/useShare';
import { ConflictSheet } from './ConflictSheet';

export function BackupKeys(): ReactNode {
  const { t } = useWords();
  const app = useAppState();
  const { designs, junkbox, notices } = app;
  const { storage, sharer, now, pickFile } = app.services;
  const { busy, share } = useShare();
  const [asking, setAsking] = useState<Restore>();

  /** A list that could not be read looks empty. It must not pass for a backup, or for room under the free limit. */
  const onceRead = (job: () => Promise<void>) => (): void => {
    const unread = [designs, junkbox, app.settings].filter(({ isRead }) => !isRead.getState());
    if (unread.length === 0) void job();
    else notices.show('unreadable', undefined, () => unread.forEach(({ retry }) => retry()));
  };

  async function finish(opened: Restore, conflicts: 'take' | 'keep'): Promise<void> {
    setAsking(undefined);
    try {
      const restored = await restoreBackup(opened, conflicts, app, storage);
      const name = restored.left.limit > 0 ? 'restoredInPart' : 'restored';
      const tell = (): void => {
        notices.show(name, (words) => ({ text: restoredText(restored, words) }));
        if (restored.replaced > 0) notices.offerUndo('replaced', String(restored.replaced), restored.undo);
      };
      designs.whenStored(() => junkbox.whenStored(tell));
    } catch {
      notices.show('notRestored');
    }
  }

  async function restore(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      const opened = await openBackup(file, app);
      if (typeof opened === 'string') notices.show(opened, { limit: MAX_BACKUP_MEGABYTES });
      else if (opened.designs.length + opened.capacitors.length > 0) setAsking(opened);
      else await finish(opened, 'keep');
    } catch {
      notices.show('unreadableFile');
    }
  }

  const backUp = (): Promise<void> =>
    share(async () => {
      const outcome = await sharer.shareFile(await backupOf(app, storage, now()));
      // The share sheet answers the same whether the file was kept or the sheet was cancelled.
      if (outcome === 'shared')
        notices.show('backedUp', {
          designs: designs.store.getState().records.length,
          capacitors: junkbox.store.getState().records.length,
        });
      return outcome;
    });

  return (
    <>
      <Pair>
        <Button testID="backup" label={t('settings.backup')} disabled={busy} onPress={onceRead(backUp)} />
        <Button testID="restore-backup" label={t('settings.restore')} onPress={onceRead(restore)} />
      </Pair>
      {asking && (
        <ConflictSheet
          restore={asking}
          onChoose={(conflicts) => void finish(asking, conflicts)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
