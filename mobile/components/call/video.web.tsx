import { type ReactElement, useEffect, useRef, useState } from 'react';

import { cameraConstraints } from '@/lib/call/media';
import { callMedia } from '@/lib/platform/call-media';

import type { VideoProps } from './video-props';

/** It also plays the other side's sound. */
export function Video({ stream, isOwn, isMirrored }: VideoProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (element.current) element.current.srcObject = stream;
  }, [stream]);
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

export function CameraPreview(): ReactElement | undefined {
  const [stream, setStream] = useState<MediaStream>();
  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: cameraConstraints() }).catch(() => undefined);
    void opening.then(setStream);
    return () => void opening.then((opened) => opened && callMedia.close(opened));
  }, []);
  return stream && <Video isOwn isMirrored stream={stream} />;
}
