import type { App } from '../http/app';
import type { Services } from '../services';

export function registerReminders(_app: App, _services: Services): void {}
