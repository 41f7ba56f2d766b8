import WebSocket from 'ws';

/** Android's network modules. Whatever address the app was built for, they reach the test's own server. */
export function connectNetwork(origin) {
  const events = [];
  const sockets = new Map();
  let isOnline = true;
  let requestsUnderWay = 0;

  const onServer = (url) => url.replace(/^\w+:\/\/[^/]+/, origin);

  async function request(method, url, id, headers, body) {
    requestsUnderWay++;
    try {
      if (!isOnline) throw new Error('Unable to resolve host');
      const answer = await fetch(onServer(url), { method, headers, body: body?.string });
      const text = await answer.text();
      events.push(
        ['didReceiveNetworkResponse', [id, answer.status, Object.fromEntries(answer.headers), url]],
        ['didReceiveNetworkData', [id, text]],
        ['didCompleteNetworkResponse', [id, null]],
      );
    } catch ({ message }) {
      events.push(['didCompleteNetworkResponse', [id, message]]);
    }
    requestsUnderWay--;
  }

  function connect(url, protocols, _options, id) {
    if (!isOnline) return events.push(['websocketFailed', { id, message: 'Unable to resolve host' }]);
    const socket = new WebSocket(onServer(url), protocols ?? [], { origin })
      .on('open', () => events.push(['websocketOpen', { id, protocol: '' }]))
      .on('message', (data) => events.push(['websocketMessage', { id, type: 'text', data: String(data) }]))
      .on('close', (code) => events.push(['websocketClosed', { id, code, reason: '' }]))
      .on('error', ({ message }) => events.push(['websocketFailed', { id, message }]));
    sockets.set(id, socket);
  }

  return {
    /** For the app, which has not been told of them yet. */
    events,
    request,
    connect,
    send: (text, id) => sockets.get(id).send(text),
    close: (_code, _reason, id) => sockets.get(id)?.close(),
    isQuiet: () => requestsUnderWay === 0 && events.length === 0,
    setOnline(isConnected) {
      isOnline = isConnected;
      if (!isConnected) for (const socket of sockets.values()) socket.terminate();
      events.push(['netInfo.networkStatusDidChange', { type: isConnected ? 'wifi' : 'none', isConnected }]);
    },
  };
}
