// First, because a schema reads these settings when it is defined.
import './lib/zod-settings';
// The system may start the app for this task alone, with no screen mounted.
import './store/background-sync';
import './global.css';

import { registerRootComponent } from 'expo';

import { App } from './app/root';

registerRootComponent(App);
