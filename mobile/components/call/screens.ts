// A phone has every screen installed.
export { CallScreen, CallTestScreen } from './call-bundle';
