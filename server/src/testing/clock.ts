import type { Cancel, Clock } from '../clock';

interface Timer {
  dueAt: number;
  action: () => void | Promise<void>;
  realTimer?: NodeJS.Timeout;
}

/** Stands still at `frozenAt`, or without it runs along with real time. Either way, `advance` jumps ahead. */
export class TestClock implements Clock {
  private offset = 0;
  private readonly timers = new Set<Timer>();

  constructor(private readonly frozenAt?: number) {}

  now(): number {
    return (this.frozenAt ?? Date.now()) + this.offset;
  }

  after(delay: number, action: Timer['action']): Cancel {
    const timer: Timer = { dueAt: this.now() + delay, action };
    this.timers.add(timer);
    this.arm(timer);
    return () => this.forget(timer);
  }

  /** Resolves once the timers that fell due have run. A repeating job runs once, at the new time. */
  async advance(duration: number): Promise<void> {
    this.offset += duration;
    for (const timer of [...this.timers].sort((a, b) => a.dueAt - b.dueAt)) {
      if (timer.dueAt <= this.now()) await this.fire(timer);
      else this.arm(timer);
    }
  }

  private arm(timer: Timer): void {
    clearTimeout(timer.realTimer);
    if (this.frozenAt === undefined)
      timer.realTimer = setTimeout(() => void this.fire(timer), timer.dueAt - this.now());
  }

  private forget(timer: Timer): void {
    clearTimeout(timer.realTimer);
    this.timers.delete(timer);
  }

  private async fire(timer: Timer): Promise<void> {
    if (!this.timers.has(timer)) return;
    this.forget(timer);
    await timer.action();
  }
}
