import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../../types/saved';
import type { Billing, BillingResult } from '../../types/services';
import type { Slot } from './slot';

/** Owned is `isPro` in the settings, so it is not repeated here. */
export type PurchaseState = 'idle' | 'pending' | 'awaitingApproval' | 'failed';
type PurchaseNotice = 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';

export interface Purchase {
  readonly store: StoreApi<PurchaseState>;
  readonly buy: () => Promise<void>;
  readonly restore: () => Promise<void>;
  /** Picks up purchases made elsewhere or while the app was closed. Returns the way to stop. */
  readonly watch: () => () => void;
}

const UNREACHABLE: BillingResult = { status: 'failed', reason: 'error' };

/** No result ever takes Pro away, so being offline cannot. */
export function createPurchase(
  billing: Billing,
  settings: Slot<Settings>,
  notify: (notice: PurchaseNotice) => void,
): Purchase {
  const store = createStore<PurchaseState>(() => 'idle');

  /** Gives false for a result that changes nothing. */
  function accept(result: BillingResult): boolean {
    if (result.status === 'owned') {
      const { isPro, proReceiptId } = settings.store.getState();
      if (!isPro || proReceiptId !== result.receiptId) {
        settings.update((old) => ({ ...old, isPro: true, proReceiptId: result.receiptId }));
      }
      store.setState('idle');
      return true;
    }
    const waiting = result.status === 'failed' && result.reason === 'awaitingApproval';
    if (waiting) store.setState('awaitingApproval');
    return waiting;
  }

  async function attempt(
    call: () => Promise<BillingResult>,
    failed: PurchaseNotice,
    missing: PurchaseNotice,
  ): Promise<void> {
    if (store.getState() === 'pending') return;
    store.setState('pending');
    const result = await call().catch(() => UNREACHABLE);
    if (accept(result)) return;
    if (result.status === 'failed' && result.reason === 'cancelled') return store.setState('idle');
    store.setState('failed');
    notify(result.status === 'failed' ? failed : missing);
  }

  return {
    store,
    buy: () => attempt(() => billing.purchase(), 'purchaseFailed', 'purchaseFailed'),
    restore: () => attempt(() => billing.restore(), 'restoreFailed', 'nothingToRestore'),
    watch() {
      const stop = billing.watch(accept);
      // A launch with no connection is normal, and is no news to the user.
      void billing
        .getStatus()
        .catch(() => UNREACHABLE)
        .then(accept);
      return stop;
    },
  };
}
