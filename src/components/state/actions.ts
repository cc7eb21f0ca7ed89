import { withNewDesign } from '../../data/designer/edits';
import { displacedBy } from '../../data/designer/rows';
import { rowUsedText } from '../../data/locales/targetText';
import type { Words } from '../../data/locales/words';
import type { DesignerForm } from '../../types/forms';
import type { Offer } from '../../types/solve';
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

/** Uses a row from Solve or the Reverse Designer, and names all that it replaces besides the parts. */
export function takeRow(
  app: AppState,
  row: Pick<Offer, 'circuit' | 'changed'>,
  words: Words,
  change: (form: DesignerForm) => DesignerForm,
): void {
  const displaced = displacedBy(app.forms.designer.getState(), row.circuit);
  replaceCircuit(app, 'applied', rowUsedText(row, displaced, words), change);
}
