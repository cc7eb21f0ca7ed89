import { applyChangedDefaults } from '../../src/data/saved/changedDefaults';
import { SETTINGS, WORK } from '../../src/data/saved/formats';
import { createPersistedStore } from '../../src/data/saved/persistedStore';
import { createForms, keepWork } from '../../src/data/saved/work';

/** The stores as the app opens them on a storage. `close` writes the work. */
export async function openWork(storage) {
  const troubles = [];
  const [persisted, settings] = [WORK, SETTINGS].map((format) =>
    createPersistedStore(format, { storage, now: () => 0 }, (trouble) => troubles.push(trouble)),
  );
  await Promise.all([persisted.load(), settings.load()]);
  const forms = createForms();
  const write = keepWork(forms, persisted, settings.store.getState());
  applyChangedDefaults({ settings }, forms);
  return {
    ...forms,
    settings,
    troubles,
    close() {
      write();
      return persisted.stored();
    },
  };
}
