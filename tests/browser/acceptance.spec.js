import { checks } from '../acceptance/checks';
import { flows } from '../acceptance/flows';
import { expect, test } from './fixtures';

for (const [title, run] of Object.entries({ ...checks(expect), ...flows(expect) }))
  test(title, ({ launch }) => run(launch));
