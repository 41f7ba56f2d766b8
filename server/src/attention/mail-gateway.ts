import { SECOND } from '@telehf/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';

import type { PushGateway } from '../events/push-gateway';

const TIMEOUT = 15 * SECOND;
const OWN_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export interface Mail {
  subject: string;
  text: string;
}

/** Its recipients are mail addresses. `notify` rejects unless the mail server took the mail for one of them. */
export interface MailGateway extends PushGateway<Mail> {
  /** Connects and signs in without sending, so that a fault shows before a mail depends on it. */
  check(): Promise<void>;
  isFailing(): boolean;
}

export function mailGateway(url: string, from: string | undefined, log: FastifyBaseLogger): MailGateway {
  const { password, hostname } = new URL(url);
  const transport = createTransport({
    url,
    // A password never crosses a network in the clear.
    requireTLS: password !== '' && !OWN_MACHINE.includes(hostname),
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  let isReachable = true;
  // A server that refuses the sender or a recipient passes every check, so only a delivery clears this.
  let wasRefused = false;

  return {
    register: () => Promise.resolve(),

    async notify(to, mail) {
      const recipients = [to].flat();
      try {
        const headers = { 'Auto-Submitted': 'auto-generated' };
        const { rejected } = await transport.sendMail({
          ...mail,
          from: from ?? recipients[0],
          to: recipients,
          headers,
        });
        [isReachable, wasRefused] = [true, rejected.length > 0];
        if (wasRefused) log.warn({ rejected }, 'The mail server refused some recipients');
      } catch (error) {
        if (error instanceof Error && 'code' in error && ['EENVELOPE', 'EMESSAGE'].includes(String(error.code)))
          wasRefused = true;
        else isReachable = false;
        throw error;
      }
    },

    async check() {
      isReachable = await transport.verify().catch((error: unknown) => {
        log.warn({ err: error }, 'The mail server cannot be used');
        return false;
      });
    },

    isFailing: () => !isReachable || wasRefused,
  };
}
