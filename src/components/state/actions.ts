import { circuitFormOf } from '../../data/forms/designer';
import type { DesignerStore } from '../../data/forms/designerStore';
import { type Defaults, withDefaults, withNewDesign } from '../../data/forms/edits';
import type { UserData } from '../../data/saved/backup';
import { linkedDesign } from '../../data/saved/designs';
import type { DesignerForm } from '../../types/forms';
import type { Settings } from '../../types/saved';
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
