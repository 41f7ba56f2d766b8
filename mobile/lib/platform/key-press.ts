export interface KeyPress {
  /** A text field has the focus. */
  isTyping: boolean;
  isInDialog: boolean;
  /** The key is being held down. */
  isRepeat: boolean;
}
