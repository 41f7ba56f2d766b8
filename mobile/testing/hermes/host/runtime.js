// The files of this folder run inside Hermes, before the bundle, in place of Android's half of React Native.

/** What the test is told after each step. */
const outbox = [];
const microtasks = [];
const timers = new Map();
let lastTimer = 0;

function complain(trouble) {
  outbox.push(['complaint', String(trouble?.stack ?? trouble)]);
}

function run(task) {
  microtasks.push(task);
  while (microtasks.length > 0) {
    try {
      microtasks.shift()();
    } catch (error) {
      complain(error);
    }
  }
}

function addTimer(task, delay, repeats) {
  timers.set(++lastTimer, { task, delay, repeats, dueAt: Date.now() + delay });
  return lastTimer;
}

const removeTimer = (id) => void timers.delete(id);

function runDueTimers() {
  for (const [id, timer] of [...timers]) {
    if (timer.dueAt > Date.now() || !timers.has(id)) continue;
    if (timer.repeats) timer.dueAt = Date.now() + timer.delay;
    else timers.delete(id);
    run(timer.task);
  }
}

/** What the test can ask for, by name. */
// By `eval`, since the VM cannot read a file.
const commands = { load: (bundle) => void (0, eval)(bundle) };

Object.assign(globalThis, {
  step(name, values) {
    run(() => outbox.push(['result', commands[name](...values)]));
    runDueTimers();
    print(`OUTBOX ${JSON.stringify(outbox.splice(0))}`);
  },
  setTimeout: (task, delay = 0, ...values) => addTimer(() => task(...values), delay, false),
  setInterval: (task, delay = 0) => addTimer(task, delay, true),
  requestAnimationFrame: (task) => addTimer(() => task(Date.now()), 16, false),
  setImmediate: (task) => microtasks.push(task),
  clearTimeout: removeTimer,
  clearInterval: removeTimer,
  cancelAnimationFrame: removeTimer,
  performance: { now: Date.now },
  nativePerformanceNow: Date.now,
  nativeLoggingHook: (text, level) => level >= 2 && complain(text),
  RN$Bridgeless: true,
  RN$registerCallableModule() {},
});

// A phone's Hermes has these, and this older one does not. Add nothing that a phone lacks.
for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
globalThis.Intl = {};
globalThis.WeakRef = function WeakRef(target) {
  this.deref = () => target;
};
globalThis.TextEncoder = function TextEncoder() {
  this.encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
};
// React Navigation matches addresses with named groups.
globalThis.RegExp = new Proxy(RegExp, {
  construct(PlainRegExp, [source, flags]) {
    if (!/\(\?<\w/.test(source)) return new PlainRegExp(source, flags);
    const names = [];
    const plain = source.replace(/\\.|\[(?:\\.|[^\]])*\]|\((?:\?<(\w+)>|(?!\?))/g, (token, name) => {
      if (!token.startsWith('(')) return token;
      names.push(name);
      return '(';
    });
    return Object.assign(new PlainRegExp(plain, flags), {
      exec(text) {
        const match = PlainRegExp.prototype.exec.call(this, text);
        if (match)
          match.groups = Object.fromEntries(
            names.map((name, index) => [name, match[index + 1]]).filter(([name]) => name),
          );
        return match;
      },
    });
  },
});
