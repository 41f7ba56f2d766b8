import type { WithLock } from './locks';

export const withLock: WithLock = async (name, work) => await navigator.locks.request(`telehf.${name}`, work);

export function onChangeInOtherTab(listener: (key: string) => void): () => void {
  const forward = ({ key }: StorageEvent): void => listener(key ?? '');
  window.addEventListener('storage', forward);
  return () => window.removeEventListener('storage', forward);
}
