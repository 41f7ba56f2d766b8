export interface VideoProps {
  stream: MediaStream;
  /** One's own picture: silent, filling its box, and above the other one. */
  isOwn?: boolean;
  isMirrored?: boolean;
}
