import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Kept } from '../../data/saved/backup';
import { DESIGNS, type Format, JUNKBOX, SETTINGS, WORK } from '../../data/saved/formats';
import { createPurchase, type Purchase } from '../../data/saved/purchase';
import { createSlot, type Slot } from '../../data/saved/slot';
import {
  createForms,
  type Forms,
  keepWork,
  setWork,
  startingWork,
  takeLateWork,
} from '../../data/saved/work';
import type { StorageTrouble } from '../../types/saved';
import type { Services } from '../../types/services';
import type { ToleranceRun } from '../../types/tolerance';
import { createDisplay, type Display } from './display';
import { createNotices, type Notices } from './notices';
import { createViewport, type Viewport } from './viewport';

/** Forms and views live here and not in their screens, so that leaving a screen loses nothing. */
export interface AppState extends Kept {
  readonly services: Services;
  readonly forms: Forms;
  readonly purchase: Purchase;
  readonly notices: Notices;
  readonly display: Display;
  readonly viewport: Viewport;
  /** The last tolerance run, with the inputs that it answers for. */
  readonly lastRun: StoreApi<{ readonly inputs?: string; readonly run?: ToleranceRun }>;
  /** Reads what is stored. Gives the way to write the work in progress at once. */
  readonly load: () => Promise<() => void>;
}

export function createAppState(services: Services): AppState {
  const notices = createNotices();
  const slots: Pick<Slot<unknown>, 'load' | 'retry'>[] = [];
  const retry = (): void => slots.forEach((slot) => slot.retry());
  const report = (trouble: StorageTrouble): void =>
    notices.show(
      trouble,
      undefined,
      trouble === 'unreadable' || trouble === 'writeFailed' ? retry : undefined,
    );
  function slotOf<Value>(format: Format<Value>, onTrouble = report): Slot<Value> {
    const slot = createSlot(format, services, onTrouble);
    slots.push(slot);
    return slot;
  }

  // The work is written after every edit, so each kind of trouble with it is told only once.
  const told = new Set<StorageTrouble>();
  const work = slotOf(WORK, (trouble) => told.size < told.add(trouble).size && report(trouble));
  const settings = slotOf(SETTINGS);
  const forms = createForms();
  const display = createDisplay(forms.designer);

  return {
    services,
    settings,
    forms,
    notices,
    display,
    designs: slotOf(DESIGNS),
    junkbox: slotOf(JUNKBOX),
    purchase: createPurchase(services.billing, settings, notices.show),
    viewport: createViewport(),
    lastRun: createStore(() => ({})),
    async load() {
      await Promise.all(slots.map((slot) => slot.load()));
      setWork(forms, { ...startingWork(settings.store.getState()), ...work.store.getState() });
      display.fit();
      if (!work.wasRead()) void takeLateWork(forms, work).then(display.renew);
      return keepWork(forms, work);
    },
  };
}

export const AppStateContext = createContext<AppState | undefined>(undefined);

export const useAppState = (): AppState => use(AppStateContext)!;
