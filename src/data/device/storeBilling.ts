import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import type { Billing, BillingFailure, BillingResult } from '../../types/services';

/** A non-consumable on the App Store and a one-time product on Google Play. */
const PRO_PRODUCT_ID = 'pro_unlock';

const failed = (reason: BillingFailure): BillingResult => ({ status: 'failed', reason });

async function settle(purchase: Purchase): Promise<BillingResult> {
  if (purchase.purchaseState === 'pending') return failed('awaitingApproval');
  if (purchase.purchaseState !== 'purchased') return failed('error');
  if (!('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)) {
    // Android refunds a purchase left unacknowledged for three days. The user has paid either way,
    // and the status check at each launch tries again.
    await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  }
  return { status: 'owned', receiptId: purchase.id };
}

async function findPurchase(): Promise<BillingResult> {
  const purchases = (await getAvailablePurchases()).filter(({ productId }) => productId === PRO_PRODUCT_ID);
  const purchase = purchases.find(({ purchaseState }) => purchaseState === 'purchased') ?? purchases[0];
  return purchase ? settle(purchase) : { status: 'not-found' };
}

async function fromError(error: unknown): Promise<BillingResult> {
  switch ((error as { code?: ErrorCode } | undefined)?.code) {
    case ErrorCode.UserCancelled:
      return failed('cancelled');
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return failed('awaitingApproval');
    case ErrorCode.AlreadyOwned:
      return findPurchase().catch(() => failed('error'));
    default:
      return failed('error');
  }
}

/** On iOS a cancelled sign-in is thrown as it comes from StoreKit, so only its message says what it was. */
const restore = (): Promise<BillingResult> =>
  restorePurchases().then(findPurchase, (error: Error) =>
    /cancel/i.test(error.message) ? failed('cancelled') : fromError(error),
  );

const findProduct = async (): Promise<{ readonly displayPrice: string } | undefined> =>
  (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' }))?.[0];

/** Connecting is repeated for each call, since the store drops idle connections and a repeat costs nothing. */
const connected = (call: () => Promise<BillingResult>): Promise<BillingResult> =>
  initConnection()
    .then((ready) => (ready ? call() : failed('error')))
    .catch(fromError);

/** Billing through the App Store or Google Play. It listens from the moment it is made. */
export function createStoreBilling(): Billing {
  const watchers = new Set<(result: BillingResult) => void>();
  let answer: ((result: BillingResult) => void) | undefined;

  purchaseUpdatedListener(async (purchase) => {
    if (purchase.productId !== PRO_PRODUCT_ID) return;
    const result = await settle(purchase);
    answer?.(result);
    if (result.status === 'owned') watchers.forEach((watcher) => watcher(result));
  });
  purchaseErrorListener(async (error) => answer?.(await fromError(error)));

  async function buy(): Promise<BillingResult> {
    // iOS does not announce a purchase twice, so asking for one that is owned might never be answered.
    const earlier = await findPurchase();
    if (earlier.status === 'owned') return earlier;
    if (!(await findProduct())) return failed('error');
    // The outcome arrives through a listener, but the request can also reject.
    return new Promise((resolve, reject) => {
      answer = resolve;
      const request = { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } };
      requestPurchase({ request, type: 'in-app' }).catch(reject);
    });
  }

  return {
    isTest: false,
    purchase: () => connected(buy),
    restore: () => connected(restore),
    getStatus: () => connected(findPurchase),
    getPrice: () => initConnection().then(async () => (await findProduct())?.displayPrice),
    watch(onOwned) {
      watchers.add(onOwned);
      return () => void watchers.delete(onOwned);
    },
  };
}
