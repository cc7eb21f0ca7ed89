import { advising } from './advising';
import { designing } from './designing';
import { driving } from './driving';
import { finding } from './finding';
import { measuring } from './measuring';
import { ordering } from './ordering';
import { owning } from './owning';
import { pro } from './pro';
import { running } from './running';
import { saving } from './saving';
import { typing } from './typing';
import { undoing } from './undoing';

/** Behaviour beyond the acceptance checks, on the same three platforms. */
export const flows = (expect) =>
  Object.assign(
    {},
    ...[
      designing,
      typing,
      finding,
      advising,
      measuring,
      driving,
      running,
      ordering,
      owning,
      undoing,
      saving,
      pro,
    ].map((group) => group(expect)),
  );
