import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { startingForm } from '../../data/forms/designer';
import { STARTING_REVERSE } from '../../data/forms/reverse';
import { STARTING_TOLERANCE } from '../../data/forms/tolerance';
import { DESIGNS, JUNKBOX, SETTINGS } from '../../data/saved/formats';
import { createPurchase, type Purchase } from '../../data/saved/purchase';
import { createSlot, type Slot } from '../../data/saved/slot';
import type { DesignerForm, ReverseForm, ToleranceForm } from '../../types/forms';
import type { Design, JunkCap, Settings } from '../../types/saved';
import type { Services } from '../../types/services';
import { notify } from './notify';

/** Forms live here and not in their screens, so that leaving a screen loses nothing. */
interface AppState {
  readonly services: Services;
  readonly designs: Slot<readonly Design[]>;
  readonly junkbox: Slot<readonly JunkCap[]>;
  readonly settings: Slot<Settings>;
  readonly purchase: Purchase;
  readonly designer: StoreApi<DesignerForm>;
  readonly reverse: StoreApi<ReverseForm>;
  readonly tolerance: StoreApi<ToleranceForm>;
  readonly load: () => Promise<void>;
}

export function createAppState(services: Services): AppState {
  const designs = createSlot(DESIGNS, services, notify);
  const junkbox = createSlot(JUNKBOX, services, notify);
  const settings = createSlot(SETTINGS, services, notify);
  const designer = createStore(() => startingForm(SETTINGS.empty));
  return {
    services,
    designs,
    junkbox,
    settings,
    designer,
    purchase: createPurchase(services.billing, settings, notify),
    reverse: createStore(() => STARTING_REVERSE),
    tolerance: createStore(() => STARTING_TOLERANCE),
    async load() {
      await Promise.all([designs.load(), junkbox.load(), settings.load()]);
      designer.setState(startingForm(settings.store.getState()));
    },
  };
}

export const AppStateContext = createContext<AppState | undefined>(undefined);

export const useAppState = (): AppState => use(AppStateContext)!;
