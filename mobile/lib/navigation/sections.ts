import { useSyncExternalStore } from 'react';

import { backTo, navigate, navigationRef, type Target } from '.';
import { type SectionName, tabNavigatorOf } from './screens';

/** The stack from the bottom up, with a tab navigator's current tab in its place. */
function openScreens(): string[] {
  const routes = navigationRef.current?.getRootState()?.routes ?? [];
  return routes.map(({ name, state }) => state?.routes[state.index ?? 0]?.name ?? name);
}

/** The one of these that is in front, or from which the screen in front was opened. */
export function useOpenSection(names: readonly string[]): string | undefined {
  return useSyncExternalStore(followNavigation, () =>
    openScreens()
      .filter((name) => names.includes(name))
      .pop(),
  );
}

function followNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

/** Returns to a section as it was left, with its view and filters. */
export function openSection(name: SectionName): void {
  if (!tabNavigatorOf(name)) return backTo(name);
  const tabs = navigationRef
    .getRootState()
    ?.routes.flatMap<{ name: string; params?: object }>(({ state }) => state?.routes ?? []);
  navigate(...([name, tabs?.find((tab) => tab.name === name)?.params] as Target));
}
