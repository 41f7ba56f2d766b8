const NOTES = [
  { frequency: 880, delay: 0 },
  { frequency: 1175, delay: 0.2 },
];
const FADE_SECONDS = 0.7;

let context: AudioContext | undefined;
let soundsUntil = 0;

export function playChime(): void {
  // Blocked notes would wait, and all sound at the next click.
  if (isSoundBlocked()) return;
  context ??= new AudioContext();
  void context.resume();
  // A burst of alerts would otherwise add up to a blast.
  if (context.currentTime < soundsUntil) return;
  soundsUntil = context.currentTime + FADE_SECONDS;
  for (const { frequency, delay } of NOTES) {
    const start = context.currentTime + delay;
    const note = new OscillatorNode(context, { frequency });
    const volume = new GainNode(context);
    volume.gain.setValueAtTime(0.4, start).exponentialRampToValueAtTime(0.001, start + FADE_SECONDS);
    note.connect(volume).connect(context.destination);
    note.start(start);
    note.stop(start + FADE_SECONDS);
  }
}

/** A browser keeps a page silent until someone has clicked or typed in it. */
export function isSoundBlocked(): boolean {
  return navigator.userActivation?.hasBeenActive === false;
}
