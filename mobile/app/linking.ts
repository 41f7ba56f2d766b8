import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';

import { navigationRef } from '@/lib/navigation';
import { BASE_PATH } from '@/lib/navigation/base-path';
import { tabNavigatorOf, TABS } from '@/lib/navigation/screens';
import { LINK_PREFIXES } from '@/lib/platform/links';

import { URLS } from './urls';

const config = {
  path: BASE_PATH.slice(1),
  screens: Object.fromEntries([
    ...Object.entries(URLS).filter(([name]) => !tabNavigatorOf(name)),
    ...Object.entries(TABS).map(([navigator, tabs]) => [
      navigator,
      { screens: Object.fromEntries(tabs.map((name) => [name, URLS[name]])) },
    ]),
  ]),
};

/** A stack that is given no screen of its own starts with its first. */
export const FIRST_SCREEN: PartialState<NavigationState> = { routes: [] };

export function stateAt(address: string): PartialState<NavigationState> {
  return getStateFromPath(address, config) ?? FIRST_SCREEN;
}

export function currentAddress(): string {
  return getPathFromState(navigationRef.getRootState() ?? FIRST_SCREEN, config);
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: LINK_PREFIXES,
  config,
  // The address at launch comes as the initial state, to the first user alone.
  getInitialURL: () => null,
  // A link or the browser's history may name a screen that this user does not have.
  getStateFromPath(address) {
    const state = stateAt(address);
    const own = navigationRef.current?.getRootState()?.routeNames ?? [];
    return state.routes.some(({ name }) => own.includes(name))
      ? state
      : { routes: own.slice(0, 1).map((name) => ({ name })) };
  },
};
