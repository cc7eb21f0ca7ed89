import { isRunningInExpoGo } from 'expo';
import { ErrorCode, OpenIapEvent } from 'expo-iap';
import { Platform } from 'react-native';
import { createBilling } from '../../src/data/device/billing';

// Only the native module is a stand-in: expo-iap's own JavaScript runs, and checks each call.
const mockListeners = new Map();
const mockStore = {};
jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('../../node_modules/expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  default: new Proxy({}, { get: (_, name) => mockStore[name] }),
  NATIVE_ERROR_CODES: {},
  getNativeModule: () => ({ addListener: (event, listener) => void mockListeners.set(event, listener) }),
}));

let serial = 0;
const purchase = (changes) => ({
  id: `order-${(serial += 1)}`,
  productId: 'pro_unlock',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  platform: Platform.OS,
  quantity: 1,
  isAutoRenewing: false,
  transactionDate: 1,
  transactionId: `order-${serial}`,
  ...changes,
});

const finish = () =>
  Platform.OS === 'ios' ? mockStore.finishTransaction : mockStore.acknowledgePurchaseAndroid;
const announce = (event, payload) => mockListeners.get(event)(payload);
const answerWith = (event, payload) =>
  mockStore.requestPurchase.mockImplementation(async () => void announce(event, payload));
const settled = () => new Promise((resolve) => setTimeout(resolve, 0));

beforeEach(() => {
  Object.assign(mockStore, {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [{ id: 'pro_unlock', type: 'in-app', platform: Platform.OS }]),
    getAvailableItems: jest.fn(async () => []),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(async () => true),
    acknowledgePurchaseAndroid: jest.fn(async () => true),
    consumePurchaseAndroid: jest.fn(),
    syncIOS: jest.fn(async () => true),
  });
});

test('only Expo Go gets the test purchase', () => {
  expect(createBilling().isTest).toBe(false);
  isRunningInExpoGo.mockReturnValueOnce(true);
  expect(createBilling().isTest).toBe(true);
});

test('a purchase is owned and acknowledged, and never consumed', async () => {
  const bought = purchase();
  answerWith(OpenIapEvent.PurchaseUpdated, bought);
  expect(await createBilling().purchase()).toEqual({ status: 'owned', receiptId: bought.id });
  expect(JSON.stringify(mockStore.requestPurchase.mock.calls)).toContain('pro_unlock');
  expect(finish().mock.calls).toEqual([Platform.OS === 'ios' ? [bought, false] : ['token']]);
  expect(mockStore.consumePurchaseAndroid).not.toHaveBeenCalled();
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'awaitingApproval'],
  [ErrorCode.NetworkError, 'error'],
])('the error %s means %s, as an event or a rejection', async (code, reason) => {
  answerWith(OpenIapEvent.PurchaseError, { code, message: code });
  expect(await createBilling().purchase()).toEqual({ status: 'failed', reason });
  mockStore.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await createBilling().purchase()).toEqual({ status: 'failed', reason });
});

test('a pending purchase is left unacknowledged, and reported when it completes', async () => {
  const billing = createBilling();
  const onOwned = jest.fn();
  billing.watch(onOwned);
  answerWith(OpenIapEvent.PurchaseUpdated, purchase({ purchaseState: 'pending' }));
  expect(await billing.purchase()).toEqual({ status: 'failed', reason: 'awaitingApproval' });
  expect(finish()).not.toHaveBeenCalled();
  announce(OpenIapEvent.PurchaseUpdated, purchase({ productId: 'other' }));
  announce(OpenIapEvent.PurchaseUpdated, purchase({ id: 'approved' }));
  await settled();
  expect(onOwned.mock.calls).toEqual([[{ status: 'owned', receiptId: 'approved' }]]);
});

test('already owned finds the earlier purchase', async () => {
  mockStore.getAvailableItems.mockResolvedValueOnce([]).mockResolvedValue([purchase({ id: 'earlier' })]);
  answerWith(OpenIapEvent.PurchaseError, { code: ErrorCode.AlreadyOwned, message: '' });
  expect(await createBilling().purchase()).toEqual({ status: 'owned', receiptId: 'earlier' });
});

test.each(['restore', 'getStatus'])('%s finds and acknowledges a purchase, or finds none', async (call) => {
  expect(await createBilling()[call]()).toEqual({ status: 'not-found' });
  mockStore.getAvailableItems.mockResolvedValue([purchase({ id: 'earlier' })]);
  expect(await createBilling()[call]()).toEqual({ status: 'owned', receiptId: 'earlier' });
  expect(finish()).toHaveBeenCalledTimes(1);
});

test('no store or no product fails, with no fallback to the test purchase', async () => {
  mockStore.initConnection.mockRejectedValueOnce(new Error('Offline'));
  expect(await createBilling().purchase()).toEqual({ status: 'failed', reason: 'error' });
  mockStore.fetchProducts.mockResolvedValue([]);
  expect(await createBilling().purchase()).toEqual({ status: 'failed', reason: 'error' });
});
