import { isRunningInExpoGo } from 'expo';
import type { Billing } from '../../types/services';
import { createLocalBilling } from './localBilling';
import { createStoreBilling } from './storeBilling';

/** Expo Go has no store module. Every other phone build uses the store, and never falls back. */
export const createBilling = (): Billing =>
  isRunningInExpoGo()
    ? createLocalBilling({
        purchase: process.env.EXPO_PUBLIC_TEST_PURCHASE,
        restore: process.env.EXPO_PUBLIC_TEST_RESTORE,
      })
    : createStoreBilling();
