import { setAudioModeAsync, useAudioStream } from 'expo-audio';
import { useLayoutEffect } from 'react';

/** Hands over what the microphone hears while the component is mounted. Nothing is recorded. */
export function useMicrophone(onSamples: (samples: Float32Array) => void): void {
  const { stream } = useAudioStream({ onBuffer: ({ data }) => onSamples(new Float32Array(data)) });
  // A layout effect ends before the hook above releases the stream.
  useLayoutEffect(() => {
    // A microphone that does not open leaves the meter still, which is the test's answer.
    stream.start().catch(() => undefined);
    return () => {
      stream.stop();
      // The stream leaves iOS set for recording alone, in which no tone would play.
      void setAudioModeAsync({ playsInSilentMode: true });
    };
  }, [stream]);
}
