import { circuitFormOf } from '../../data/forms/designer';
import type { DesignerStore } from '../../data/forms/designerStore';
import { type Defaults, withDefaults, withNewDesign } from '../../data/forms/edits';
import type { UserData } from '../../data/saved/backup';
import { linkedDesign } from '../../data/saved/designs';
import type { PersistedStore } from '../../data/saved/persistedStore';
import { type Identified, withoutRecord, withRecord, withReplaced } from '../../data/saved/records';
import type { DesignerForm } from '../../types/forms';
import type { RecordSet, Settings } from '../../types/saved';
import type { AppState } from './appState';
import type { Notice } from './notices';

/** Puts other parts into the Designer as one step, and says so. */
export function replaceCircuit(
  { forms, view, notices }: AppState,
  notice: Notice['name'],
  name: string,
  change: (form: DesignerForm) => DesignerForm,
): void {
  forms.designer.edit(change);
  view.renew();
  notices.confirm(notice, name);
}

export const startNewDesign = (app: AppState): void =>
  replaceCircuit(app, 'newDesign', '', (form) => withNewDesign(form, app.settings.store.getState()));

/** A default that is changed, in Settings or by a backup, applies at once unless a saved design is open. */
export function applyChangedDefaults({ settings, designs }: UserData, designer: DesignerStore): void {
  settings.store.subscribe((now, before) => {
    const changed = <Name extends keyof Defaults>(name: Name): Settings[Name] | undefined =>
      now[name] === before[name] ? undefined : now[name];
    const opened = linkedDesign(
      designs.store.getState().records,
      circuitFormOf(designer.getState()).designId,
    );
    // Settings that are only now being read are no change.
    if (opened || !settings.isRead.getState()) return;
    designer.edit((form) =>
      withDefaults(form, {
        defaultChipId: changed('defaultChipId'),
        defaultSeries: changed('defaultSeries'),
      }),
    );
  });
}

export function deleteRecord<Item extends Identified>(
  { notices }: AppState,
  list: PersistedStore<RecordSet<Item>>,
  item: Item,
  name: string,
): void {
  // A backup may have brought the record back meanwhile.
  const bringBack = (): void =>
    void list.update((now) => (now.records.some(({ id }) => id === item.id) ? now : withRecord(item)(now)));
  list.update(withoutRecord(item));
  list.whenStored(() => notices.offerUndo('deleted', name, bringBack));
}

/** Replaces one record or several with another, in a way that can be undone. */
export function updateRecord<Item extends Identified>(
  { notices }: AppState,
  list: PersistedStore<RecordSet<Item>>,
  old: readonly Item[],
  changed: Item,
  name: string,
): void {
  const undo = (): void => void list.update(withReplaced([changed], old));
  if (list.update(withReplaced(old, [changed])))
    list.whenStored(() => notices.offerUndo('updated', name, undo));
}
