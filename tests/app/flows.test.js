import { Platform } from 'react-native';
import { flowsOn } from '../acceptance/flows';
import { launch } from './phone';

test.each(flowsOn(Platform.OS, expect))('%s', (_, flow) => flow(launch));
