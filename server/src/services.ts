import type { ListedArticle } from './content/articles';
import type { DisclaimerContent } from './content/disclaimer';
import type { Store } from './db/store';
import type { HttpContext } from './http/context';
import type { Hub } from './realtime/hub';

/** What every subject is handed at start-up. */
export interface Services extends HttpContext {
  store: Store;
  hub: Hub;
  disclaimer: DisclaimerContent;
  articles: ListedArticle[];
  changeLogId: string;
}
