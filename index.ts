import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/components/App';
import { createServices } from './src/data/device/services';

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
