interface Shortcut {
  /** Keys that write a character. They count only outside a text field, and can be switched off. */
  characters?: string[];
  /** Counts everywhere. `$mod` is Command on a Mac, and otherwise Control. */
  combination?: string;
  repeats?: boolean;
}

const TABLE = {
  // A German keyboard needs Shift for the slash.
  search: { characters: ['/', 'Shift+/'], combination: '$mod+k' },
  sheet: { characters: ['?', 'Shift+?'] },
  next: { characters: ['j'], combination: 'Alt+ArrowDown', repeats: true },
  previous: { characters: ['k'], combination: 'Alt+ArrowUp', repeats: true },
  open: { characters: ['o'] },
  note: { characters: ['n'] },
  call: { characters: ['c'] },
  acknowledge: { characters: ['a'] },
  escalate: { characters: ['e'] },
  complete: { characters: ['d'] },
  send: { combination: '$mod+Enter' },
  escalateNow: { combination: '$mod+Shift+Enter' },
  leave: { combination: 'Escape' },
  down: { combination: 'ArrowDown', repeats: true },
  up: { combination: 'ArrowUp', repeats: true },
} satisfies Record<string, Shortcut>;

export type ShortcutName = keyof typeof TABLE;

/** Every key of the staff's screens. No single key saves anything, so a stray one does no harm. */
export const SHORTCUTS: Record<ShortcutName, Shortcut> = TABLE;
