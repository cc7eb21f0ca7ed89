import { undone } from '../../data/forms/edits';
import { NO_SIGNAL } from '../../data/forms/signal';
import type { PersistedStore } from '../../data/saved/persistedStore';
import { type Identified, withoutRecord, withRecord } from '../../data/saved/records';
import { setWork, startingWork, workIn } from '../../data/saved/work';
import type { DesignerForm } from '../../types/forms';
import type { RecordSet } from '../../types/saved';
import type { AppState } from './appState';
import type { Notice } from './notices';

/** Puts other parts into the Designer, in a way that can be undone. */
export function replaceCircuit(
  { forms: { designer, reading }, view, notices }: AppState,
  notice: Notice['name'],
  subject: string,
  change: (form: DesignerForm) => DesignerForm,
): void {
  const show = (form: DesignerForm): void => {
    designer.setState(form, true);
    view.renew();
  };
  const [before, taken] = [designer.getState(), reading.getState()];
  const after = change(before);
  show(after);
  // A reading belongs to the build that it was taken from.
  reading.setState(NO_SIGNAL, true);
  notices.offerUndo(notice, subject, () => {
    show(undone(designer.getState(), before, after));
    reading.setState(taken, true);
  });
}

/** Puts every tab and form back to its start, and stays on the same tab. */
export function startAfresh({ forms, settings, view, notices }: AppState): void {
  const show = (work: ReturnType<typeof workIn>): void => {
    setWork(forms, work);
    view.renew();
  };
  const before = workIn(forms);
  const fresh = startingWork(settings.store.getState());
  show({ ...fresh, designer: { ...fresh.designer, mode: before.designer.mode } });
  notices.offerUndo('newDesign', '', () => show(before));
}

export function deleteRecord<Item extends Identified>(
  { notices }: AppState,
  persisted: PersistedStore<RecordSet<Item>>,
  item: Item,
  name: string,
): void {
  persisted.update(withoutRecord(item));
  notices.offerUndo('deleted', name, () => persisted.update(withRecord(item)));
}

/** Replaces a record, in a way that can be undone. */
export function updateRecord<Item extends Identified>(
  { notices }: AppState,
  persisted: PersistedStore<RecordSet<Item>>,
  [old, changed]: readonly [Item, Item],
  name: string,
): void {
  if (persisted.update(withRecord(changed)))
    notices.offerUndo('updated', name, () => persisted.update(withRecord(old)));
}
