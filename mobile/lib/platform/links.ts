import { addEventListener, getLinkingURL } from 'expo-linking';

const PREFIX = 'telehf://';

export const LINK_PREFIXES = [PREFIX];

function addressIn(link: string | null): string {
  return link?.startsWith(PREFIX) ? link.slice(PREFIX.length).replace(/^\/*/, '/') : '/';
}

/** The address that the app was started with. */
export function launchAddress(): string {
  return addressIn(getLinkingURL());
}

/** Reports the links that reach the running app. Returns its undoing. */
export function onLink(listener: (address: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => listener(addressIn(url)));
  return () => subscription.remove();
}
