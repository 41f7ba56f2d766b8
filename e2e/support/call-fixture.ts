import type { BrowserContextOptions, Page } from '@playwright/test';

import { scheduleVisit } from '../../server/src/testing/visits';
import { expectMedia, startCall, watchConnections, WITH_CAMERA } from './calls';
import { DESK, test as programmeTest } from './fixtures';

interface MeetingOptions {
  patient?: BrowserContextOptions;
  assistant?: BrowserContextOptions;
  policy?: RTCIceTransportPolicy;
  /** Runs on the patient's page before the visit is opened. */
  prepare?(page: Page): Promise<unknown>;
}

export interface Meeting {
  id: string;
  patient: Page;
  assistant: Page;
}

export async function connect({ patient, assistant }: Meeting): Promise<void> {
  await Promise.all([startCall(patient), startCall(assistant)]);
  await Promise.all([expectMedia(patient), expectMedia(assistant)]);
}

/** `meet` schedules a visit, and brings both parties as far as its preview. */
export const test = programmeTest.extend<{ meet(options?: MeetingOptions): Promise<Meeting> }>({
  // Or a reload or a reconnect that takes 15 seconds on a slow machine would abort the call.
  isClockStill: true,
  meet: ({ programme, openAs }, provide) =>
    provide(async (options = {}) => {
      const { id } = (await scheduleVisit(programme)).body;
      const [patient, assistant] = await Promise.all([
        openAs(programme.patient, { ...WITH_CAMERA, ...options.patient }),
        openAs(programme.assistant, { viewport: DESK, ...WITH_CAMERA, ...options.assistant }),
      ]);
      await options.prepare?.(patient);
      for (const page of [patient, assistant]) await watchConnections(page, options.policy);
      await Promise.all([patient.goto(`call/${id}`), assistant.goto(`call/${id}`)]);
      return { id, patient, assistant };
    }),
});
