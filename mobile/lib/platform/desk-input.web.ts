import { parseKeybinding, tinykeys } from 'tinykeys';

import type { KeyPress } from './key-press';

export const HAS_MOUSE_AND_KEYS = !matchMedia('(pointer: coarse)').matches;

/** What `$mod` stands for on this computer. */
export const COMMAND_KEY = parseKeybinding('$mod+Enter')[0]?.[0].includes('Meta') ? 'command' : 'control';

/** The listener says whether it has used the press, which then reaches neither the page nor the browser. */
export function onKeys(combination: string, listener: (press: KeyPress) => boolean): () => void {
  function offer(event: KeyboardEvent): void {
    if (event.defaultPrevented || event.isComposing) return;
    const isTyping = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    const isInDialog = document.querySelector('[aria-modal="true"]') !== null;
    if (!listener({ isTyping, isInDialog, isRepeat: event.repeat })) return;
    event.preventDefault();
    event.stopPropagation();
  }
  // On the way down, because React Native's text fields keep their keys to themselves.
  return tinykeys(window, { [combination]: offer }, { capture: true });
}
