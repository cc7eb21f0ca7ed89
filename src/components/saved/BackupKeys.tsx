import type { ReactNode } from 'react';
import { backupOf, MAX_BACKUP_MEGABYTES, restoreBackup } from '../../data/saved/backup';
import { Button } from '../controls/Button';
import { Pair } from '../controls/Pair';
import { useWords } from '../controls/words';
import { type AppState, useAppState } from '../state/appState';
import { useShare } from '../state/useShare';

const allStored = async ({ designs, junkbox }: AppState): Promise<boolean> =>
  (await designs.stored()) && (await junkbox.stored());

async function restore(app: AppState): Promise<void> {
  const { notices, services } = app;
  try {
    const file = await services.pickFile();
    if (!file) return;
    const result = await restoreBackup(file, app, services.storage);
    if (result.kind !== 'restored') return notices.show(result.kind, { limit: MAX_BACKUP_MEGABYTES });
    const { designs, capacitors, left } = result;
    if (await allStored(app))
      notices.show(left > 0 ? 'restoredInPart' : 'restored', { designs, capacitors, left });
  } catch {
    notices.show('unreadableFile');
  }
}

export function BackupKeys(): ReactNode {
  const { t } = useWords();
  const app = useAppState();
  const { busy, share } = useShare();

  function backUp(): void {
    const { storage, sharer, now } = app.services;
    // A list that could not be read looks empty, and must not be passed off as a backup.
    const unread = [app.designs, app.junkbox].filter((persisted) => !persisted.wasRead());
    if (unread.length > 0)
      return app.notices.show('unreadable', undefined, () =>
        unread.forEach((persisted) => persisted.retry()),
      );
    void share(async () => sharer.shareFile(await backupOf(app, storage, now())));
  }

  return (
    <Pair>
      <Button testID="backup" label={t('settings.backup')} disabled={busy} onPress={backUp} />
      <Button testID="restore-backup" label={t('settings.restore')} onPress={() => void restore(app)} />
    </Pair>
  );
}
