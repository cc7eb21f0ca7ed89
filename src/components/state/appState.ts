import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { UserData } from '../../data/saved/backup';
import { applyChangedDefaults } from '../../data/saved/changedDefaults';
import { DESIGNS, type Format, JUNKBOX, SETTINGS, WORK } from '../../data/saved/formats';
import { createPersistedStore, type PersistedStore } from '../../data/saved/persistedStore';
import { createPurchase, type Purchase } from '../../data/saved/purchase';
import { createForms, type Forms, keepWork } from '../../data/saved/work';
import type { StorageTrouble } from '../../types/saved';
import type { Services } from '../../types/services';
import type { ToleranceRun } from '../../types/tolerance';
import { createDesignerView, type DesignerView } from './designerView';
import { createNotices, type Notices } from './notices';
import { createPlayer, type Player } from './player';
import { createViewport, type Viewport } from './viewport';

/** Forms and views live here and not in their screens, so that leaving a screen loses nothing. */
export interface AppState extends UserData {
  readonly services: Services;
  readonly forms: Forms;
  readonly purchase: Purchase;
  readonly notices: Notices;
  readonly view: DesignerView;
  readonly viewport: Viewport;
  readonly player: Player;
  /** The last tolerance run, with the inputs it was computed from. */
  readonly lastRun: StoreApi<{ readonly inputs?: string; readonly run?: ToleranceRun }>;
  /** Reads the stored data. Resolves to a function that writes all pending changes at once. */
  readonly load: () => Promise<() => void>;
}

export function createAppState(services: Services): AppState {
  const notices = createNotices();
  const stores: Pick<PersistedStore<unknown>, 'load' | 'retry' | 'catchUp'>[] = [];
  const retry = (): void => stores.forEach((persisted) => persisted.retry());
  const report = (trouble: StorageTrouble): void =>
    notices.show(
      trouble,
      undefined,
      trouble === 'unreadable' || trouble === 'writeFailed' ? retry : undefined,
    );
  function persist<Value>(format: Format<Value>, onTrouble = report): PersistedStore<Value> {
    const persisted = createPersistedStore(format, services, onTrouble, notices.withdraw);
    stores.push(persisted);
    // An edit of any kind is the moment to try the other stores' failed writes again.
    persisted.store.subscribe(() => stores.forEach((other) => other !== persisted && other.catchUp()));
    return persisted;
  }

  // The work is written after every edit, so each kind of trouble with it is told only once.
  const told = new Set<StorageTrouble>();
  const work = persist(WORK, (trouble) => told.size < told.add(trouble).size && report(trouble));
  const settings = persist(SETTINGS);
  const data = { settings, designs: persist(DESIGNS), junkbox: persist(JUNKBOX) };
  const forms = createForms();
  const view = createDesignerView(forms.designer);

  applyChangedDefaults(data, forms);
  forms.designer.history.subscribe(({ future }, before) => {
    const { notice } = notices.store.getState();
    if (notice?.brief && future.length > before.future.length) notices.withdraw(notice.name);
  });

  return {
    ...data,
    services,
    forms,
    notices,
    view,
    purchase: createPurchase(services.billing, settings, notices.show, notices.withdraw),
    viewport: createViewport(),
    player: createPlayer(),
    lastRun: createStore(() => ({})),
    async load() {
      await Promise.all(stores.map((persisted) => persisted.load()));
      const writeWork = keepWork(forms, work, settings.store.getState());
      view.fit();
      work.isRead.subscribe(view.renew);
      return () => {
        writeWork();
        stores.forEach((persisted) => persisted.catchUp());
      };
    },
  };
}

export const AppStateContext = createContext<AppState | undefined>(undefined);

export const useAppState = (): AppState => use(AppStateContext)!;
