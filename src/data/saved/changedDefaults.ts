import { CIRCUIT_IDS } from '../circuits/table';
import { withDefaults } from '../designer/edits';
import { circuitIdOf } from '../designer/form';
import type { UserData } from './backup';
import type { Forms } from './work';

/** When Settings or a backup changes a default, gives it to the forms. Only the shown circuit gets an undo step. */
export function applyChangedDefaults(
  { settings }: Pick<UserData, 'settings'>,
  { designer, reverse }: Forms,
): void {
  settings.store.subscribe((now, old) => {
    const { defaultSeries, defaultChipId } = now;
    const changed = defaultSeries !== old.defaultSeries || defaultChipId !== old.defaultChipId;
    // Settings that are only now being read are no change.
    if (!changed || !settings.isRead.getState()) return;
    designer.edit((form) => withDefaults(form, circuitIdOf(form), old, now));
    designer.amend((form) => CIRCUIT_IDS.reduce((done, id) => withDefaults(done, id, old, now), form));
    if (defaultSeries !== old.defaultSeries)
      reverse.setState({ series: defaultSeries === 'none' ? undefined : defaultSeries });
  });
}
