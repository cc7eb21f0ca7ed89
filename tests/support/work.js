import { SETTINGS, WORK } from '../../src/data/saved/formats';
import { createPersistedStore } from '../../src/data/saved/persistedStore';
import { createForms, keepWork } from '../../src/data/saved/work';

/** The stores as the app opens them on a storage. `close` writes the work. */
export async function openWork(storage) {
  const persisted = createPersistedStore(WORK, { storage, now: () => 0 }, () => undefined);
  await persisted.load();
  const forms = createForms();
  const write = keepWork(forms, persisted, SETTINGS.empty);
  return {
    ...forms,
    close() {
      write();
      return persisted.stored();
    },
  };
}
