import type { App } from '../http/app';
import type { Services } from '../services';

export function registerVisits(_app: App, _services: Services): void {}
