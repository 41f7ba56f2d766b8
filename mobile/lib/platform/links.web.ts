export const LINK_PREFIXES: string[] = [];

export function launchAddress(): string {
  return location.pathname + location.search;
}

/** In a browser, a link starts the app anew. */
export function onLink(_listener: (address: string) => void): () => void {
  return () => undefined;
}
