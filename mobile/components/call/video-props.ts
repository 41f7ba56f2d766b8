import type { ReactNode } from 'react';

export interface VideoProps {
  stream: MediaStream;
  /** One's own picture: filling its box, and above the other one. */
  isOwn?: boolean;
  isMirrored?: boolean;
}

export interface SoundProps {
  stream: MediaStream;
  speakerId: string | undefined;
  /** Shown while the browser refuses to play until it is pressed. */
  whenPaused(resume: () => void): ReactNode;
}
