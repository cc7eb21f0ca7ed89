import { createHash } from 'node:crypto';
import { THOROUGH } from '../support/depth';
import { advising } from './advising';
import { designing } from './designing';
import { driving } from './driving';
import { finding } from './finding';
import { measuring } from './measuring';
import { ordering } from './ordering';
import { owning } from './owning';
import { pro } from './pro';
import { restoring } from './restoring';
import { running } from './running';
import { saving } from './saving';
import { typing } from './typing';
import { undoing } from './undoing';

const PLATFORMS = ['ios', 'android', 'web'];

/** The focus, animation and picking a file work differently on each platform. */
const ON_EACH = [typing, running, restoring];
const ON_ONE = [designing, finding, advising, measuring, driving, ordering, owning, undoing, saving, pro];

/** By the title alone, so that a new flow moves no other. */
const platformOf = (title) => PLATFORMS[createHash('sha256').update(title).digest()[0] % PLATFORMS.length];

/** Behaviour beyond the acceptance checks: the [title, flow] pairs that a platform runs. */
export function flowsOn(platform, expect) {
  const flowsOf = (groups) => groups.flatMap((group) => Object.entries(group(expect)));
  return [
    ...flowsOf(ON_EACH),
    ...flowsOf(ON_ONE).filter(([title]) => THOROUGH || platformOf(title) === platform),
  ];
}
