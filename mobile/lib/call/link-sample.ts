/** The sound that has arrived from the other side: since the start, or between two samples. */
export interface LinkSample {
  packets: number;
  lostPackets: number;
  playedSamples: number;
  /** Made up by the decoder, because their packet was lost or late. */
  concealedSamples: number;
  energy: number;
  roundTripSeconds: number;
}

export function sampleOf(report: RTCStatsReport): LinkSample {
  let sound: Partial<RTCInboundRtpStreamStats> = {};
  let roundTripSeconds = 0;
  report.forEach((stats) => {
    if (stats.type === 'inbound-rtp' && stats.kind === 'audio') sound = stats;
    if (stats.type === 'transport')
      roundTripSeconds = report.get(stats.selectedCandidatePairId)?.currentRoundTripTime ?? 0;
  });
  return {
    packets: sound.packetsReceived ?? 0,
    lostPackets: sound.packetsLost ?? 0,
    playedSamples: sound.totalSamplesReceived ?? 0,
    concealedSamples: sound.concealedSamples ?? 0,
    energy: sound.totalAudioEnergy ?? 0,
    roundTripSeconds,
  };
}

export function growth(before: LinkSample, after: LinkSample): LinkSample {
  return {
    packets: after.packets - before.packets,
    lostPackets: after.lostPackets - before.lostPackets,
    playedSamples: after.playedSamples - before.playedSamples,
    concealedSamples: after.concealedSamples - before.concealedSamples,
    energy: after.energy - before.energy,
    roundTripSeconds: after.roundTripSeconds,
  };
}
