import type { BrowserContext, Request } from '@playwright/test';

import { TEST_PASSWORD } from '../../server/src/testing/programme';

/** The only fields in which the server logs numbers or free text of its own. */
const HARMLESS_FIELDS = new Set(['level', 'time', 'pid', 'hostname', 'reqId', 'status', 'ms', 'code', 'stack']);
const LOOPBACK_ADDRESS = /127\.0\.0\.1:\d+/g;
/** Sessions that a test starts on the server never pass through a browser, so these go by their form. */
const FORBIDDEN_FORMS = {
  'a token': /[\w-]{43}/,
  'a one-time password': /\b[a-z\d]{4}(-[a-z\d]{4}){3}\b/,
  'a query': /\?\w+=/,
  'a number, which could be a health value': /\d/,
};
const PRIVATE_FIELD = /password|token|note|comment|title|text|display_name/;
const MIN_PRIVATE_LENGTH = 8;

/** Every text and number in some JSON, with the name of its field. */
function leavesOf(json: string): [field: string, value: string][] {
  const leaves: [string, string][] = [];
  JSON.parse(json, (field, value: unknown) => {
    if (typeof value === 'string' || typeof value === 'number') leaves.push([field, String(value)]);
    return value;
  });
  return leaves;
}

/** Finds private data in the server's log, and any request that a browser makes to another host. */
export class LeakWatch {
  private readonly lines: string[] = [];
  private readonly typed = new Set([TEST_PASSWORD]);
  private readonly elsewhere: string[] = [];
  private readonly navigations: string[] = [];
  private articleLists = '';
  readonly log = { write: (line: string): void => void this.lines.push(line) };

  follow(context: BrowserContext): void {
    context.on('request', (request) => this.inspect(request));
    context.on('page', (page) => page.on('websocket', (socket) => this.noteForeign(socket.url(), this.elsewhere)));
    // What the content policy blocks never becomes a request.
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) this.elsewhere.push(message.text());
    });
    context.on('response', async (response) => {
      if (new URL(response.url()).pathname !== '/articles') return;
      const list = await response.text().catch(() => '');
      this.articleLists += list;
    });
  }

  findings(): string[] {
    const unlisted = this.navigations.filter((url) => !this.articleLists.includes(url));
    return [
      ...[...this.elsewhere, ...unlisted].map((what) => `Reached for another host: ${what}`),
      ...this.lines.flatMap((line) => this.leaksIn(line).map((what) => `The log holds ${what}: ${line}`)),
    ];
  }

  private inspect(request: Request): void {
    this.noteForeign(request.url(), request.isNavigationRequest() ? this.navigations : this.elsewhere);
    const body = request.postData();
    if (!body?.startsWith('{')) return;
    for (const [field, value] of leavesOf(body)) {
      if (PRIVATE_FIELD.test(field) && value.length >= MIN_PRIVATE_LENGTH) this.typed.add(value);
    }
  }

  private noteForeign(url: string, list: string[]): void {
    const { protocol, hostname } = new URL(url);
    if (/^(http|ws)/.test(protocol) && hostname !== '127.0.0.1') list.push(url);
  }

  private leaksIn(line: string): string[] {
    const leaves = leavesOf(line);
    const text = leaves.flatMap(([field, value]) => (HARMLESS_FIELDS.has(field) ? [] : value)).join('\n');
    const forms = Object.entries(FORBIDDEN_FORMS).filter(([, form]) => form.test(text.replace(LOOPBACK_ADDRESS, '')));
    const holdsTyped = leaves.some(([, value]) => [...this.typed].some((typed) => value.includes(typed)));
    return [...forms.map(([what]) => what), ...(holdsTyped ? ['a password or a private text'] : [])];
  }
}
