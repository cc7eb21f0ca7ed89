import { flows } from '../acceptance/flows';
import { launch } from './phone';

test.each(Object.entries(flows(expect)))('%s', (_, flow) => flow(launch));
