// Import these through ./screens. Any other import from this folder moves its part into a browser's first load.
export { CallScreen } from './call-screen';
export { CallTestScreen } from './test-screen';
