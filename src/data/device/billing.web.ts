import type { Billing } from '../../types/services';
import { createLocalBilling } from './localBilling';

/** The page's address chooses the test results: `?purchase=failed&restore=owned`. */
export function createBilling(): Billing {
  const query = new URLSearchParams(window.location.search);
  return createLocalBilling({ purchase: query.get('purchase'), restore: query.get('restore') });
}
