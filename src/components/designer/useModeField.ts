import { useCallback } from 'react';
import { useStore } from 'zustand';
import { withModeForm } from '../../data/forms/designer';
import type { ModeField } from '../../types/forms';
import type { Mode } from '../../types/timer';
import type { Entry } from '../../types/values';
import { useAppState } from '../state/appState';

/** One of a mode's own fields. Edits to the others do not render its user again. */
export function useModeField(mode: Mode, field: ModeField): [Entry, (entry: Entry) => void] {
  const { designer } = useAppState();
  const entry = useStore(designer, (form) => form.modes[mode][field]);
  const setEntry = useCallback(
    (changed: Entry) => designer.setState((form) => withModeForm(form, mode, { [field]: changed })),
    [designer, mode, field],
  );
  return [entry, setEntry];
}
