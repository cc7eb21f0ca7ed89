import { withNewDesign } from '../../data/designer/edits';
import { displacedBy } from '../../data/designer/rows';
import type { Change } from '../../data/designer/store';
import { rowUsedText } from '../../data/locales/targetText';
import type { Offer } from '../../types/solve';
import { useWords } from '../controls/words';
import { type AppState, useAppState } from './appState';
import type { Notice } from './notices';
import { goHome, useRoutes } from './routes';

type Row = Pick<Offer, 'circuit' | 'changed'>;

/** Puts other parts into the Designer as one step, and says so. */
export function replaceCircuit(
  { forms, view, notices }: AppState,
  notice: Notice['name'],
  name: string,
  change: Change,
): void {
  forms.designer.edit(change);
  view.renew();
  notices.confirm(notice, name);
}

export const startNewDesign = (app: AppState): void =>
  replaceCircuit(app, 'newDesign', '', (form) => withNewDesign(form, app.settings.store.getState()));

/** Returns a function that puts a row from Solve or the Reverse Designer into the Designer, and goes there. */
export function useTakeRow(): (row: Row, change: Change) => void {
  const [app, words, routes] = [useAppState(), useWords(), useRoutes()];
  return (row, change) => {
    const displaced = displacedBy(app.forms.designer.getState(), row.circuit);
    replaceCircuit(app, 'applied', rowUsedText(row, displaced, words), change);
    goHome(routes);
  };
}
