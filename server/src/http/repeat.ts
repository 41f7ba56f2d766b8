import type { Cancel } from '../clock';
import type { App } from './app';
import type { HttpContext } from './context';

/** Runs `job` at start-up and then `interval` after each run, until the server closes. A failed run is logged. */
export function repeat(
  app: App,
  { clock, log }: HttpContext,
  interval: number,
  job: () => Promise<void>,
  { holdsUpStart = true } = {},
): void {
  let cancel: Cancel | undefined;
  let running = Promise.resolve();
  let isClosing = false;

  function run(): Promise<void> {
    running = job()
      .catch((error: unknown) => log.error({ err: error }, 'A timed job failed'))
      .then(() => {
        if (!isClosing) cancel = clock.after(interval, run);
      });
    return running;
  }

  app.addHook('onReady', async () => {
    if (holdsUpStart) await run();
    else cancel = clock.after(0, run);
  });
  app.addHook('onClose', async () => {
    isClosing = true;
    cancel?.();
    await running;
  });
}
