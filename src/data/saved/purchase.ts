import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../../types/saved';
import type { Billing, BillingResult } from '../../types/services';
import type { PersistedStore } from './persistedStore';

/** Owned is `isPro` in the settings, so it is not repeated here. */
export type PurchaseState = 'idle' | 'pending' | 'awaitingApproval' | 'failed';
const NOTICES = ['purchaseFailed', 'restoreFailed', 'nothingToRestore', 'storeSilent'] as const;
type PurchaseNotice = (typeof NOTICES)[number];

export interface Purchase {
  readonly store: StoreApi<PurchaseState>;
  readonly buy: () => Promise<void>;
  readonly restore: () => Promise<void>;
  /** Looks for a purchase made elsewhere, or while the app was away. */
  readonly refresh: () => void;
  /** Listens for purchases that complete later. Returns the way to stop. */
  readonly watch: () => () => void;
}

/** How long the buttons wait for the store before they work again. A later answer still counts. */
const PATIENCE_MS = 30_000;

const UNREACHABLE: BillingResult = { status: 'failed', reason: 'error' };

/** No result ever takes Pro away, so being offline cannot. */
export function createPurchase(
  billing: Billing,
  settings: PersistedStore<Settings>,
  notify: (notice: PurchaseNotice) => void,
  withdraw: (notice: PurchaseNotice) => void,
): Purchase {
  const store = createStore<PurchaseState>(() => 'idle');

  /** Also withdraws the notices of earlier attempts, which would contradict the new state. */
  function moveTo(state: PurchaseState): void {
    NOTICES.forEach((notice) => withdraw(notice));
    store.setState(state);
  }

  /** Gives false for a result that changes nothing. */
  function accept(result: BillingResult): boolean {
    if (result.status === 'owned') {
      const { isPro, proReceiptId } = settings.store.getState();
      if (!isPro || proReceiptId !== result.receiptId) {
        settings.update((old) => ({ ...old, isPro: true, proReceiptId: result.receiptId }));
      }
      moveTo('idle');
      return true;
    }
    const waiting = result.status === 'failed' && result.reason === 'awaitingApproval';
    if (waiting) moveTo('awaitingApproval');
    return waiting;
  }

  async function attempt(
    call: () => Promise<BillingResult>,
    failed: PurchaseNotice,
    missing: PurchaseNotice,
  ): Promise<void> {
    if (store.getState() === 'pending') return;
    moveTo('pending');
    let abandoned = false;
    const timer = setTimeout(() => {
      abandoned = true;
      if (store.getState() !== 'pending') return;
      store.setState('idle');
      notify('storeSilent');
    }, PATIENCE_MS);
    const result = await call().catch(() => UNREACHABLE);
    clearTimeout(timer);
    if (accept(result) || abandoned) return;
    const cancelled = result.status === 'failed' && result.reason === 'cancelled';
    // The store may have granted Pro while this call was failing.
    if (cancelled || settings.store.getState().isPro) return store.setState('idle');
    store.setState('failed');
    notify(result.status === 'failed' ? failed : missing);
  }

  return {
    store,
    buy: () => attempt(() => billing.purchase(), 'purchaseFailed', 'purchaseFailed'),
    restore: () => attempt(() => billing.restore(), 'restoreFailed', 'nothingToRestore'),
    // Having no connection is normal, and is no news to the user.
    refresh: () => void billing.getStatus().then(accept, () => undefined),
    watch: () => billing.watch(accept),
  };
}
