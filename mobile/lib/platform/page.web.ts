import { HOUR } from '@telehf/domain/time';

let isReleaseWaiting = false;
/** Whether a reload could lose something: a call, or anything done on this screen. */
let isInUse = false;
const guards = new Set<() => boolean>();

function hasUnsavedText(): boolean {
  return [...guards].some((isUnsaved) => isUnsaved());
}

function reloadIfHarmless(): void {
  if (isReleaseWaiting && !isInUse && !hasUnsavedText()) window.location.reload();
}

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedText()) event.preventDefault();
});

/** While `isUnsaved`, a new release waits, and a reload or closing the tab gets the browser's question. Returns its undoing. */
export function guardUnsaved(isUnsaved: () => boolean): () => void {
  guards.add(isUnsaved);
  return () => void guards.delete(isUnsaved);
}

async function watchForReleases(): Promise<void> {
  const workers = navigator.serviceWorker;
  let isFirstInstall = !workers.controller;
  workers.addEventListener('controllerchange', () => {
    isReleaseWaiting = !isFirstInstall;
    isFirstInstall = false;
    reloadIfHarmless();
  });
  for (const event of ['pointerdown', 'keydown', 'input']) window.addEventListener(event, () => (isInUse = true), true);

  await workers.register('/app/sw.js');
  const registration = await workers.ready;
  const check = (): void => void registration.update().catch(() => undefined);
  setInterval(check, HOUR);
  window.addEventListener('online', check);
  document.addEventListener('visibilitychange', check);
}

// Without a service worker the app still runs, but cannot start offline.
if (!__DEV__) watchForReleases().catch(() => undefined);

const title = { count: '', page: document.title };

function changeTitle(change: Partial<typeof title>): void {
  Object.assign(title, change);
  document.title = title.count + title.page;
}

export function showCountInTitle(count: number): void {
  changeTitle({ count: count > 0 ? `(${count}) ` : '' });
}

export function describePage(name: string, language: string): void {
  changeTitle({ page: `${name} · TeleHF` });
  document.documentElement.lang = language;
}

/** A new release loads at once on an untouched screen, and otherwise on reaching the next one. */
export function noteScreenChange(isCall: boolean): void {
  isInUse = isCall;
  // The browser's address follows a moment later.
  setTimeout(reloadIfHarmless, 100);
}
