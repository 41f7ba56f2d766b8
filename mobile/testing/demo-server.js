const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const axios = require('axios');
const NodeSocket = require('ws');

/** Starts the real server with the demo's data, and gives the app under Jest its two ways to reach it. */
exports.startDemoServer = function startDemoServer() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'telehf-phone-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'demo'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, DATA_DIR, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  const demo = {
    origin: '',
    /** How many requests are under way. */
    busy: 0,
    ready: new Promise((resolve, reject) => {
      server.stdout.on('data', (printed) => {
        demo.origin ||= /http:\/\/[\d.:]+/.exec(printed)?.[0];
        if (demo.origin) resolve();
      });
      void exited.then(() => reject(new Error('The demo server stopped')));
    }),
    async adapter(config) {
      const { method, headers, data } = config;
      demo.busy++;
      try {
        const answer = await fetch(demo.origin + axios.getUri(config), {
          method: method.toUpperCase(),
          headers: headers.toJSON(),
          body: data,
        });
        return {
          config,
          status: answer.status,
          headers: Object.fromEntries(answer.headers),
          data: await answer.text(),
        };
      } finally {
        demo.busy--;
      }
    },
    WebSocket: function WebSocket(path) {
      // Android's sockets send this header too.
      return new NodeSocket(demo.origin + path, { origin: demo.origin }).on('error', () => undefined);
    },
    async stop() {
      server.kill();
      await exited;
      rmSync(DATA_DIR, { recursive: true });
    },
  };
  return demo;
};
