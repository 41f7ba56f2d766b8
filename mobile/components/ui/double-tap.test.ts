import { expect, test } from 'vitest';

import { isStrayTap } from './double-tap';

let start = 0;

test.for([
  ['another control in the same spot after 60 ms', 'tab', 60, { pageX: 200, pageY: 800 }, true],
  ['another control a finger’s slip away after 500 ms', 'tab', 500, { pageX: 210, pageY: 812 }, true],
  ['another control in the same spot after a second', 'tab', 1000, { pageX: 200, pageY: 800 }, false],
  ['the control beside it', 'tab', 100, { pageX: 200, pageY: 752 }, false],
  ['the same control', 'save', 100, { pageX: 200, pageY: 800 }, false],
  ['the keyboard', 'tab', 100, { pageX: 0, pageY: 0 }, false],
  ['a screen reader', 'tab', 100, {}, false],
])('a second press: %s', ([, control, delay, nativeEvent, isStray]) => {
  start += 10_000;
  expect(isStrayTap('save', { timeStamp: start, nativeEvent: { pageX: 200, pageY: 800 } })).toBe(false);
  expect(isStrayTap(control, { timeStamp: start + delay, nativeEvent })).toBe(isStray);
});
