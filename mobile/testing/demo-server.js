const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

// Node's build, since Expo replaces `fetch` with one that needs its native half.
const axios = require('axios/dist/node/axios.cjs');
const NodeSocket = require('ws');

const AS_IT_COMES = { adapter: 'http', proxy: false, validateStatus: null };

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
    async adapter({ method, url, params, headers, data }) {
      demo.busy++;
      try {
        return await axios({
          method,
          url,
          params,
          data,
          headers: { ...headers },
          baseURL: demo.origin,
          ...AS_IT_COMES,
        });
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
