import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../types/services';
import { createBilling } from './billing';
import { pickFile } from './pickFile';
import { sharer } from './sharer';

export const createServices = (): Services => ({
  storage: AsyncStorage,
  billing: createBilling(),
  // There is no ad vendor. The banner is the app's own and needs no connection.
  ads: { load: () => Promise.resolve('ready') },
  sharer,
  pickFile,
  now: Date.now,
  random: Math.random,
});
