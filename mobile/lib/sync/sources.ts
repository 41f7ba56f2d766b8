import type { Account, Language } from '@telehf/domain/accounts/session';
import { MAX_PAGE_SIZE, type Page } from '@telehf/domain/wire';

import type { QueueItem } from './item';

export interface SourceContext {
  account: Account;
  language: Language;
  /** By the server's clock. */
  now: number;
  /** Rejects with a `Failure`. */
  get<Data>(url: string, params?: object): Promise<Data>;
}

/** Server data that a patient's device keeps, so that its screens work offline. Keep it small. */
export interface Source<Data> {
  name: string;
  /** The queue table whose delivered items a fresh load includes. */
  table?: QueueItem['table'];
  load(context: SourceContext): Promise<Data>;
}

export async function getAllPages<Item>({ get }: SourceContext, url: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null | undefined;
  do {
    const page = await get<Page<Item>>(url, { ...params, cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
