import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

import { nativeStream } from '@/lib/platform/call-media';

import type { VideoProps } from './video-props';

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

/** It holds the camera, so it must be unmounted before the call opens it. */
export function CameraPreview(): ReactElement {
  return <CameraView facing="front" style={StyleSheet.absoluteFill} />;
}
