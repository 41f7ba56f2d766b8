import { SECOND } from '@telehf/domain/time';
import { type ReactElement, type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import { callMedia } from '@/lib/call/call-media';
import { cameraConstraints } from '@/lib/call/media';

import type { SoundProps, VideoProps } from './video-props';

/** Plays the stream, and takes it up again whenever the browser pauses it, as for a telephone call. */
function usePlayback<Player extends HTMLMediaElement>(
  stream: MediaStream,
): { element: RefObject<Player | null>; isRefused: boolean; play(): void } {
  const element = useRef<Player>(null);
  const [isRefused, setRefused] = useState(false);
  const play = useCallback(() => {
    void element.current?.play().then(
      () => setRefused(false),
      // A new stream interrupts the start of the old one, which is no refusal.
      (error: Error) => setRefused(error.name !== 'AbortError'),
    );
  }, []);
  useEffect(() => {
    const player = element.current;
    if (!player) return;
    player.srcObject = stream;
    const timer = setInterval(() => player.paused && play(), SECOND);
    return () => clearInterval(timer);
  }, [stream, play]);
  return { element, isRefused, play };
}

export function Video({ stream, isOwn, isMirrored }: VideoProps): ReactElement {
  const { element } = usePlayback<HTMLVideoElement>(stream);
  const style = { objectFit: isOwn ? 'cover' : 'contain', transform: isMirrored ? 'scaleX(-1)' : undefined } as const;
  return (
    <video
      ref={element}
      aria-hidden
      autoPlay
      playsInline
      muted={isOwn}
      className="absolute inset-0 h-full w-full"
      style={style}
    />
  );
}

export function Sound({ stream, speakerId = '', whenPaused }: SoundProps): ReactElement {
  const { element, isRefused, play } = usePlayback<HTMLAudioElement>(stream);
  useEffect(() => {
    // A speaker that fails leaves the sound where it was. Some browsers cannot choose one, and list none.
    if (element.current?.sinkId !== speakerId) element.current?.setSinkId?.(speakerId).catch(() => undefined);
  }, [element, speakerId]);
  return (
    <>
      <audio ref={element} autoPlay />
      {isRefused && whenPaused(play)}
    </>
  );
}

export function CameraPreview(): ReactElement | undefined {
  const [stream, setStream] = useState<MediaStream>();
  useEffect(() => {
    const opening = callMedia.open({ video: cameraConstraints() }).catch(() => undefined);
    void opening.then(setStream);
    return () => void opening.then((opened) => opened && callMedia.close(opened));
  }, []);
  return stream && <Video isOwn isMirrored stream={stream} />;
}
