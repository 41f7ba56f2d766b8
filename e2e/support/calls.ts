import { type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { button } from './screens';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

export const WITH_CAMERA: BrowserContextOptions = { permissions: ['microphone', 'camera'] };
export const CAMERA_DENIED: BrowserContextOptions = { permissions: ['microphone'] };

/** Lets the test reach the peer connections of every later page load. A string, so that no build step rewrites it. */
export async function watchConnections(page: Page, iceTransportPolicy: RTCIceTransportPolicy = 'all'): Promise<void> {
  await page.addInitScript(`
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super({ ...configuration, iceTransportPolicy: '${iceTransportPolicy}' });
        window.peerConnections.push(this);
      }
    };`);
}

export function startCall(page: Page): Promise<void> {
  return button(page, /^(Start the call|Gespräch starten)$/).click();
}

/** What the newest peer connection has received so far: audible sound, decoded frames, and the share of sound lost. */
export function received(page: Page): Promise<{ sound: number; frames: number; concealed: number }> {
  return page.evaluate(async () => {
    const totals = { sound: 0, frames: 0, concealed: 0 };
    (await window.peerConnections.at(-1)?.getStats())?.forEach((stats) => {
      if (stats.type !== 'inbound-rtp') return;
      totals.sound += stats.totalAudioEnergy ?? 0;
      totals.frames += stats.framesDecoded ?? 0;
      if (stats.kind === 'audio') totals.concealed = stats.concealedSamples / stats.totalSamplesReceived;
    });
    return totals;
  });
}

/** Waits until more arrives than had arrived by now. */
export async function expectMedia(page: Page, kinds: ('sound' | 'frames')[] = ['sound', 'frames']): Promise<void> {
  await expect(page.getByText(/^(Connected|Verbunden)$/)).toBeVisible();
  for (const kind of kinds) {
    // The lowest total seen, since a new peer connection counts from zero.
    let lowest = Infinity;
    const growth = async (): Promise<number> => {
      const total = (await received(page))[kind];
      lowest = Math.min(lowest, total);
      return total - lowest;
    };
    await expect.poll(growth, { message: kind, intervals: [100] }).toBeGreaterThan(0.001);
  }
}

/** Puts a switch into the socket of every later page load. */
export async function socketSwitch(page: Page): Promise<{ cut(): Promise<void>; mend(): void }> {
  let isCut = false;
  let closeCurrent = async (): Promise<unknown> => undefined;
  await page.routeWebSocket(/\/ws\?/, async (socket) => {
    if (isCut) return socket.close();
    const server = socket.connectToServer();
    closeCurrent = () => Promise.all([server.close(), socket.close()]);
  });
  return {
    async cut() {
      isCut = true;
      await closeCurrent();
    },
    mend: () => void (isCut = false),
  };
}
