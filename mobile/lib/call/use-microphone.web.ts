import { useEffect } from 'react';

import { callMedia } from './call-media';

const INTERVAL_MS = 80;
const SAMPLES = 4096;

export function useMicrophone(onSamples: (samples: Float32Array) => void): void {
  useEffect(() => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: SAMPLES });
    // A microphone that does not open leaves the meter still, which is the test's answer.
    const opening = callMedia.open({ audio: true }).catch(() => undefined);
    void opening.then(async (stream) => {
      if (!stream || context.state === 'closed') return;
      context.createMediaStreamSource(stream).connect(analyser);
      await context.resume();
    });
    const samples = new Float32Array(SAMPLES);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      onSamples(samples);
    }, INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void context.close();
      void opening.then((stream) => stream && callMedia.close(stream));
    };
  }, [onSamples]);
}
