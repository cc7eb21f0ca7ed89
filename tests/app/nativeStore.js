import { Platform } from 'react-native';

// Only the native module is a stand-in: expo-iap's own JavaScript runs, and checks each call.
const listeners = new Map();
export const nativeStore = {};

export const nativeModule = {
  __esModule: true,
  default: new Proxy({}, { get: (_, name) => nativeStore[name] }),
  NATIVE_ERROR_CODES: {},
  getNativeModule: () => ({ addListener: (event, listener) => void listeners.set(event, listener) }),
};

export const announce = (event, payload) => listeners.get(event)(payload);

let serial = 0;
export const purchase = (changes) => ({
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

beforeEach(() => {
  Object.assign(nativeStore, {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [
      { id: 'pro_unlock', type: 'in-app', platform: Platform.OS, displayPrice: '4,99 €' },
    ]),
    getAvailableItems: jest.fn(async () => []),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(async () => true),
    acknowledgePurchaseAndroid: jest.fn(async () => true),
    consumePurchaseAndroid: jest.fn(),
    syncIOS: jest.fn(async () => true),
  });
});
