import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { freePort } from '../../../scripts/free-port';

export interface TestMailServer {
  url: string;
  /** Each mail's recipients, and its headers and body without the soft line breaks. */
  inbox: { to: string[]; raw: string }[];
  refusedRecipients: Set<string>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that asks for a password. It can be stopped and started again on its port. */
export async function startMailServer(): Promise<TestMailServer> {
  const port = await freePort();
  let smtp: SMTPServer | undefined;
  const server: TestMailServer = {
    url: `smtp://telehf:${encodeURIComponent('p@ss/word')}@127.0.0.1:${port}`,
    inbox: [],
    refusedRecipients: new Set(),
    async start() {
      smtp = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        onAuth: ({ username, password }, _session, answer) =>
          password === 'p@ss/word' ? answer(null, { user: username }) : answer(new Error('Wrong password')),
        onRcptTo: ({ address }, _session, answer) =>
          answer(server.refusedRecipients.has(address) ? new Error('No such mailbox') : null),
        onData(stream, { envelope }, answer) {
          void text(stream).then((raw) => {
            server.inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw: raw.replaceAll('=\r\n', '') });
            answer();
          });
        },
      });
      await once(smtp.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise((resolve) => (smtp ? smtp.close(() => resolve()) : resolve())),
  };
  await server.start();
  return server;
}
