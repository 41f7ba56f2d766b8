export type Cancel = () => void;

/** The server's only source of time, so that tests can move it. */
export interface Clock {
  now(): number;
  after(delay: number, action: () => void | Promise<void>): Cancel;
}

export const systemClock: Clock = {
  now: Date.now,
  after(delay, action) {
    const timer = setTimeout(() => void action(), delay);
    return () => clearTimeout(timer);
  },
};
