import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

import { nativeStream } from '@/lib/call/call-media';

import type { SoundProps, VideoProps } from './video-props';

export function Video({ stream, isOwn, isMirrored }: VideoProps): ReactElement {
  return (
    <RTCView
      streamURL={nativeStream(stream).toURL()}
      objectFit={isOwn ? 'cover' : 'contain'}
      mirror={isMirrored}
      zOrder={isOwn ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** On a phone the library plays the sound by itself. */
export function Sound(_props: SoundProps): null {
  return null;
}

export function CameraPreview(): ReactElement {
  return <CameraView facing="front" style={StyleSheet.absoluteFill} />;
}
