import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createExpoDevice } from '@/device/expo/createExpoDevice';
import { createServices } from '@/store/services';

import { App } from './App';

// Outside React, because Android runs the background task without mounting the app.
const services = createServices(createExpoDevice());

registerRootComponent(() => createElement(App, { services }));
