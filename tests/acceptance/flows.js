import { designing } from './designing';
import { finding } from './finding';
import { pro } from './pro';
import { saving } from './saving';

/** Behaviour beyond the acceptance checks, on the same three platforms. */
export const flows = (expect) =>
  Object.assign({}, ...[designing, finding, saving, pro].map((group) => group(expect)));
