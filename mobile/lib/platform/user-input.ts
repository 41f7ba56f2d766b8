// A phone's input bubbles up its views instead, and a restarted app is locked by the server's own count.
export function onUserInput(_listener: () => void): () => void {
  return () => undefined;
}

export function rememberLastInput(_session: string, _at: number): void {}

export function recallLastInput(_session: string): number | undefined {
  return undefined;
}
