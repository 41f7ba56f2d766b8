import { expect, test } from 'vitest';

import { LinkQuality, SAMPLE_INTERVAL } from './link-quality';
import { putSoundFirst } from './sound-first';

/** What each grade puts on the line in kbit/s, as measured in a browser. */
const RATES = [70, 115, 200, 380];

/** A line that loses the share of the speech for which it has no room. */
function startCall() {
  const quality = new LinkQuality();
  const total = { packets: 0, lostPackets: 0, playedSamples: 0, concealedSamples: 0, energy: 0 };
  function run(seconds, { kbit = 2000, measured = kbit, loss = 0, gaps = 0, delay = 0.3, energy = 1, isMuted }) {
    const grades = [];
    for (let time = 0; time < seconds * 1000; time += SAMPLE_INTERVAL) {
      if (time % 2500 === 0) quality.noteWidth(measured);
      total.packets += 25 * (1 - loss);
      total.lostPackets += 25 * loss;
      total.playedSamples += 1000;
      total.concealedSamples += 1000 * Math.max(gaps, 1 - kbit / RATES[quality.grade]);
      total.energy += energy;
      quality.add({ ...total, roundTripSeconds: 2 * delay }, isMuted);
      grades.push(quality.grade);
    }
    return grades;
  }
  return { quality, run };
}

test.each([
  [{ kbit: 80, loss: 0.03 }, 0],
  [{ kbit: 150, loss: 0.1 }, 0],
  [{ kbit: 150, loss: 0.01 }, 1],
  [{ kbit: 300, loss: 0.03 }, 2],
  [{ kbit: 2000 }, 3],
])('a slow line of %o starts with sound and never goes beyond grade %d', (line, grade) => {
  const { quality, run } = startCall();
  quality.noteUnconnected(2000);
  const grades = run(120, line);
  expect([grades[0], Math.max(...grades), quality.grade, quality.isWeak]).toEqual([0, grade, grade, grade === 0]);
});

test('the picture goes within two seconds of the line narrowing, and is back within fifteen of its recovery', () => {
  const { quality, run } = startCall();
  expect(run(10, {}).at(-1)).toBe(3);
  run(2, { kbit: 80 });
  expect(quality.isWeak).toBe(true);
  expect(Math.max(...run(60, { kbit: 80 }))).toBe(0);
  run(15, {});
  expect(quality.isWeak).toBe(false);
});

test('a line that only seems wide is tried ever more seldom', () => {
  const grades = startCall().run(240, { kbit: 80, measured: 2000 });
  const tries = grades.flatMap((grade, index) => (grade > grades[index - 1] ? [index / 2] : []));
  const pauses = tries.slice(1).map((time, index) => time - tries[index]);
  expect(pauses.length).toBeGreaterThan(1);
  expect(pauses).toEqual(pauses.toSorted((a, b) => a - b));
  expect(pauses.at(-1)).toBeGreaterThan(60);
});

test('gaps from a busy device on a quick line leave the picture alone', () => {
  expect(startCall().run(20, { gaps: 0.3, delay: 0.005 })).not.toContain(0);
});

test('eight seconds without any sound are told of, unless the other side is muted', () => {
  const { quality, run } = startCall();
  const silentAfter = (seconds, line) => (run(seconds, line), quality.isSilent);
  expect(silentAfter(20, { energy: 0, isMuted: true })).toBe(false);
  expect([silentAfter(7, { energy: 0 }), silentAfter(1, { energy: 0 }), silentAfter(1, {})]).toEqual([
    false,
    true,
    false,
  ]);
});

test('a description asks for redundant speech at a fixed rate, and leaves the picture’s part alone', () => {
  const lines = (...all) => all.join('\r\n') + '\r\n';
  const picture = ['m=video 9 UDP/TLS/RTP/SAVPF 96 63', 'a=rtcp-fb:96 transport-cc', 'a=rtpmap:63 red/90000'];
  const sound = ['m=audio 9 UDP/TLS/RTP/SAVPF 111 63 9', 'a=rtcp-fb:111 transport-cc', 'a=fmtp:111 useinbandfec=1'];
  expect(putSoundFirst(lines('v=0', ...sound, 'a=rtpmap:63 red/48000/2', ...picture))).toBe(
    lines(
      'v=0',
      'm=audio 9 UDP/TLS/RTP/SAVPF 63 111 9',
      'a=fmtp:111 useinbandfec=1;maxaveragebitrate=18000',
      'a=rtpmap:63 red/48000/2',
      ...picture,
    ),
  );
  // Firefox offers no redundancy.
  expect(putSoundFirst(lines(...sound))).toContain(sound[0]);
});
