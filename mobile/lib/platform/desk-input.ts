import type { KeyPress } from './key-press';

export const HAS_MOUSE_AND_KEYS: boolean = false;

export const COMMAND_KEY: 'command' | 'control' = 'control';

/** React Native reports no hardware keys. */
export function onKeys(_combination: string, _listener: (press: KeyPress) => boolean): () => void {
  return () => undefined;
}
