import { checks } from '../acceptance/checks';
import { launch } from './phone';

test.each(Object.entries(checks(expect)))('%s', (_, check) => check(launch));
