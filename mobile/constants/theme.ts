import { useIsDark } from './dark-mode';
import palette from './palette.json';

export type Colour = keyof typeof palette.light | keyof typeof palette.call;
export type Colours = Record<Colour, string>;

const LIGHT: Colours = { ...palette.light, ...palette.call };
const DARK: Colours = { ...palette.dark, ...palette.call };

/** For what takes no class names: icons, charts, Paper and the navigators. */
export function useColours(): Colours {
  return useIsDark() ? DARK : LIGHT;
}
