import { checks } from '../acceptance/checks';
import { flowsOn } from '../acceptance/flows';
import { expect, test } from './fixtures';

for (const [title, run] of [...Object.entries(checks(expect)), ...flowsOn('web', expect)])
  test(title, ({ launch }) => run(launch));
