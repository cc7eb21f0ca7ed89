import { waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { ErrorCode, OpenIapEvent } from 'expo-iap';
import { Platform } from 'react-native';
import { createBilling } from '../../src/data/device/billing';
import { announce, nativeStore, purchase } from './nativeStore';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('../../node_modules/expo-iap/build/ExpoIapModule', () => require('./nativeStore').nativeModule);

const finish = () =>
  Platform.OS === 'ios' ? nativeStore.finishTransaction : nativeStore.acknowledgePurchaseAndroid;
const answerWith = (event, payload) =>
  nativeStore.requestPurchase.mockImplementation(async () => void announce(event, payload));

test('only Expo Go gets the test purchase', () => {
  expect(createBilling().isTest).toBe(false);
  isRunningInExpoGo.mockReturnValueOnce(true);
  expect(createBilling().isTest).toBe(true);
});

test('a purchase is owned and acknowledged, and never consumed', async () => {
  const bought = purchase();
  answerWith(OpenIapEvent.PurchaseUpdated, bought);
  expect(await createBilling().purchase()).toEqual({ status: 'owned', receiptId: bought.id });
  expect(JSON.stringify(nativeStore.requestPurchase.mock.calls)).toContain('pro_unlock');
  expect(finish().mock.calls).toEqual([Platform.OS === 'ios' ? [bought, false] : ['token']]);
  expect(nativeStore.consumePurchaseAndroid).not.toHaveBeenCalled();
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'awaitingApproval'],
  [ErrorCode.NetworkError, 'error'],
])('the error %s means %s, as an event or a rejection', async (code, reason) => {
  answerWith(OpenIapEvent.PurchaseError, { code, message: code });
  expect(await createBilling().purchase()).toEqual({ status: 'failed', reason });
  nativeStore.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));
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
  await announce(OpenIapEvent.PurchaseUpdated, purchase({ id: 'approved' }));
  await waitFor(() => expect(onOwned).toHaveBeenCalled());
  expect(onOwned.mock.calls).toEqual([[{ status: 'owned', receiptId: 'approved' }]]);
});

test('already owned finds the earlier purchase', async () => {
  nativeStore.getAvailableItems.mockResolvedValueOnce([]).mockResolvedValue([purchase({ id: 'earlier' })]);
  answerWith(OpenIapEvent.PurchaseError, { code: ErrorCode.AlreadyOwned, message: '' });
  expect(await createBilling().purchase()).toEqual({ status: 'owned', receiptId: 'earlier' });
});

test.each(['restore', 'getStatus'])('%s finds and acknowledges a purchase, or finds none', async (call) => {
  expect(await createBilling()[call]()).toEqual({ status: 'not-found' });
  nativeStore.getAvailableItems.mockResolvedValue([purchase({ id: 'earlier' })]);
  expect(await createBilling()[call]()).toEqual({ status: 'owned', receiptId: 'earlier' });
  expect(finish()).toHaveBeenCalledTimes(1);
});

test('no store or no product fails, with no fallback to the test purchase', async () => {
  nativeStore.initConnection.mockRejectedValueOnce(new Error('Offline'));
  expect(await createBilling().purchase()).toEqual({ status: 'failed', reason: 'error' });
  nativeStore.fetchProducts.mockResolvedValue([]);
  expect(await createBilling().purchase()).toEqual({ status: 'failed', reason: 'error' });
});
