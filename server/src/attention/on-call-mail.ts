import type { Config } from '../config';
import type { Mail } from './mail-gateway';

/** Mail is not confidential, so it holds a count and a link. Nobody knows who is on call, so it is in both languages. */
export function onCallMail(count: number, config: Config): Mail {
  const { PROGRAMME_NAME, UNATTENDED_MINUTES: minutes, PUBLIC_URL, HOST, PORT } = config;
  const origin = PUBLIC_URL ?? `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`;
  const [english, german] =
    count === 1
      ? ['1 high alert has', '1 hoher Alarm ist']
      : [`${count} high alerts have`, `${count} hohe Alarme sind`];
  return {
    subject: `${PROGRAMME_NAME}: ${english} not been handled`,
    text: [
      `${english} been open for ${minutes} min or longer. Please sign in and review.`,
      `${german} seit mindestens ${minutes} Min. offen. Bitte melden Sie sich an und prüfen Sie.`,
      new URL('/app/', origin).href,
    ].join('\n\n'),
  };
}
