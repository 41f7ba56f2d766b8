import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';

import { transform } from '@swc/core';

import { connectNetwork } from './network.mjs';

const PATIENCE = Number(process.env.E2E_PATIENCE ?? 60_000);
const EXPORT = '../../../dist/phones/android';
const VM = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' }[process.platform];

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

/** The VM on npm is older than a phone's, and knows no classes. Only syntax is lowered: no built-in is added. */
async function lowerSyntax(source) {
  return (await transform(source, { isModule: false, jsc: { target: 'es5' } })).code;
}

/** Starts the Android bundle in Hermes' own prompt, which is the one way to talk to that VM while it runs. */
export async function startPhone(serverOrigin) {
  const { bundle } = JSON.parse(read(`${EXPORT}/metadata.json`)).fileMetadata.android;
  const host = ['runtime', 'views', 'modules'].map((name) => read(`host/${name}.js`)).join('\n');
  const scripts = await Promise.all([`(() => {${host}})()`, read(`${EXPORT}/${bundle}`)].map(lowerSyntax));

  const vm = spawn(createRequire(import.meta.url).resolve(`hermes-engine-cli/${VM}`), ['-w']);
  const lines = createInterface(vm.stdout)[Symbol.asyncIterator]();
  const network = connectNetwork(serverOrigin);
  // In ASCII, because the prompt reads bytes.
  const literal = (value) =>
    JSON.stringify(value).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

  /** Fails as soon as the app throws or warns. */
  async function command(name, ...values) {
    vm.stdin.write(`step(${literal(name)}, ${literal(values)})\n`);
    let printed;
    while (!printed) {
      const { value, done } = await lines.next();
      if (done) throw new Error('Hermes stopped');
      printed = /OUTBOX (.*)/.exec(value)?.[1];
    }
    let result;
    for (const [kind, ...details] of JSON.parse(printed)) {
      if (kind === 'complaint') throw new Error(`The app complained: ${details}`);
      if (kind === 'result') [result] = details;
      else network[kind](...details);
    }
    return result;
  }

  /** Lets the app run until what it shows passes the check, and returns that. */
  async function until(description, check) {
    const deadline = Date.now() + PATIENCE;
    for (;;) {
      for (const event of network.events.splice(0)) await command('emit', ...event);
      const shown = await command('look');
      if (network.isQuiet() && (await check(shown))) return shown;
      if (Date.now() > deadline) throw new Error(`Waited for ${description}, and saw ${JSON.stringify(shown)}`);
      await pause(10);
    }
  }

  vm.stdin.write(`void (0, eval)(${literal(scripts[0])})\n`);
  return {
    command,
    until,
    network,
    async launch() {
      await command('load', `${scripts[1]}\n//# sourceURL=bundle`);
      await command('start');
    },
    stop() {
      network.setOnline(false);
      vm.kill();
    },
  };
}
