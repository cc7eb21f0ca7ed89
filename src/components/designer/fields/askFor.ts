import { topologyOf } from '../../../data/designer/form';
import { optionalInputsOf } from '../../../data/forms/optionalInputs';
import type { Topology } from '../../../types/circuit';
import type { DesignerField } from '../../../types/forms';
import type { AppState } from '../../state/appState';

/** The fields in the folding section of optional parts. */
export const optionalFields = (topology: Topology): DesignerField[] => [
  ...(topology.ownPot ? [] : (['pot', 'wiper'] as const)),
  ...optionalInputsOf(topology),
];

/** Brings a field into view, and gives it the focus. */
export function askFor({ view, forms }: AppState, field: DesignerField): void {
  const folded = optionalFields(topologyOf(forms.designer.getState())).includes(field);
  view.store.setState({ wanted: field, ...(folded && { moreOpen: true }) });
}
