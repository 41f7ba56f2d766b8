// First, because a schema reads these settings when it is defined.
import './lib/zod-settings';
import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/root';
import { defineBackgroundSync } from './lib/platform/background-task';
import { createStore } from './store/create-store';
import { syncInBackground } from './store/lifecycle/background-sync';

const store = createStore();

// The system may start the app for this task alone, with no screen mounted.
defineBackgroundSync(() => store.dispatch(syncInBackground()));
registerRootComponent(() => createElement(App, { store }));
