const EVENTS = ['pointerdown', 'pointermove', 'keydown', 'input', 'click', 'wheel'];
const KEY = 'telehf.last-input';

export function onUserInput(listener: () => void): () => void {
  const listening = new AbortController();
  for (const event of EVENTS) {
    window.addEventListener(event, listener, { capture: true, passive: true, signal: listening.signal });
  }
  return () => listening.abort();
}

/** Kept across a reload, which a browser or a new release can cause with nobody at the desk. */
export function rememberLastInput(session: string, at: number): void {
  sessionStorage.setItem(KEY, `${session} ${at}`);
}

export function recallLastInput(session: string): number | undefined {
  const [storedSession, at] = sessionStorage.getItem(KEY)?.split(' ') ?? [];
  return storedSession === session ? Number(at) : undefined;
}
