import { SECOND } from '@telehf/domain/time';

import {
  type CallMedia,
  cameraConstraints,
  type DeviceKind,
  type DeviceOption,
  type Facing,
  type Source,
  SOURCES,
} from './media';

/** What a person has chosen to send. */
export type Wishes = Record<Source, boolean>;
export type DeviceChoice = Partial<Record<DeviceKind, string>>;

export interface DevicesView {
  /** False until the system's prompts are answered and the devices have been tried. */
  isReady: boolean;
  wishes: Wishes;
  streams: Partial<Record<Source, MediaStream>>;
  /** Wanted, but denied, gone or taken by another program. */
  lost: Source[];
  options: DeviceOption[];
  /** The chosen devices that are plugged in. The system's own stand in for the others. */
  chosen: DeviceChoice;
  facing: Facing;
  isLoudspeakerOn: boolean;
}

/** Holds the microphone and the camera from the preview to the end of the call, and takes up again what goes away. */
export class Devices {
  view: DevicesView;
  private readonly held = new Map<Source, { stream: MediaStream; request: string }>();
  /** Not tried again until something changes, since every try may show a prompt. */
  private readonly failed = new Set<Source>();
  private readonly listeners = new Set<() => void>();
  private readonly stops: (() => void)[] = [];
  private options: DeviceOption[] = [];
  private facing: Facing = 'user';
  private isLoudspeakerOn = true;
  private isReady = false;
  private isClosed = false;
  private backlog = Promise.resolve();

  constructor(
    private readonly media: CallMedia,
    public wishes: Wishes,
    public choice: DeviceChoice = {},
  ) {
    this.view = this.describe();
  }

  async start(): Promise<void> {
    const access = await this.media.requestAccess(this.wishes.camera).catch(() => undefined);
    this.options = await this.media.listDevices();
    if (this.isClosed) return;
    for (const source of SOURCES) if (!access?.[source]) this.failed.add(source);
    // A track does not always say that it has ended.
    const timer = setInterval(() => void this.settle(), SECOND);
    this.stops.push(
      () => clearInterval(timer),
      this.media.watchDevices((stale) => void this.mend(stale)),
    );
    await this.settle();
    this.isReady = true;
    this.publish();
  }

  /** Whoever joins without a picture must not appear later just because a camera does. */
  goOnAir(): void {
    if (this.view.lost.includes('camera')) void this.toggle('camera');
    const endCall = this.media.beginCall?.();
    if (endCall) this.stops.push(endCall);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** What may be sent. A muted microphone's track is disabled, and carries silence. */
  track(source: Source): MediaStreamTrack | null {
    return this.view.streams[source]?.getTracks()[0] ?? null;
  }

  toggle(source: Source): Promise<void> {
    this.wishes = { ...this.wishes, [source]: !this.wishes[source] };
    this.failed.delete(source);
    this.publish();
    return this.settle();
  }

  toggleLoudspeaker(): void {
    this.isLoudspeakerOn = !this.isLoudspeakerOn;
    this.media.setLoudspeaker?.(this.isLoudspeakerOn);
    this.publish();
  }

  async turnCamera(): Promise<void> {
    const before = this.facing;
    this.facing = before === 'user' ? 'environment' : 'user';
    this.choice = { ...this.choice, camera: undefined };
    await this.settle();
    if (!this.failed.has('camera')) return;
    this.facing = before;
    await this.mend();
  }

  choose(kind: DeviceKind, id: string): Promise<void> {
    this.choice = { ...this.choice, [kind]: id };
    return this.mend();
  }

  /** With the system's prompts, so only at the press of a button. */
  async askAgain(): Promise<void> {
    const { lost } = this.view;
    for (const source of lost) {
      this.failed.add(source);
      this.release(source);
    }
    await this.media.requestAccess(lost.includes('camera'));
    await this.mend();
  }

  /** Tries the lost devices again. `stale` is opened anew even if it looks well. */
  async mend(stale?: Source): Promise<void> {
    this.options = await this.media.listDevices();
    this.failed.clear();
    if (stale) this.release(stale);
    await this.settle();
  }

  close(): void {
    this.isClosed = true;
    for (const stop of this.stops.splice(0)) stop();
    for (const source of SOURCES) this.release(source);
    this.publish();
  }

  /** A muted microphone stays open, so that unmuting is immediate. A camera that is off is let go. */
  private isWanted(source: Source): boolean {
    return !this.isClosed && (source === 'microphone' || this.wishes.camera);
  }

  private chosen(kind: DeviceKind): string | undefined {
    return this.options.find((option) => option.kind === kind && option.id === this.choice[kind])?.id;
  }

  private constraints(source: Source, id: string | undefined): MediaStreamConstraints {
    const device = id && { deviceId: { exact: id } };
    return source === 'camera'
      ? { video: { ...cameraConstraints(this.facing), ...device } }
      : { audio: device || true };
  }

  private settle(): Promise<void> {
    this.backlog = this.backlog.then(async () => {
      for (const source of SOURCES) await this.settleSource(source);
      this.publish();
    });
    return this.backlog;
  }

  private async settleSource(source: Source): Promise<void> {
    const id = this.chosen(source);
    const constraints = this.constraints(source, id);
    const request = JSON.stringify(constraints);
    const held = this.held.get(source);
    const isInOrder = held?.request === request && held.stream.getTracks()[0]?.readyState === 'live';
    if (isInOrder && this.isWanted(source)) return;
    // First, because a phone opens only one camera at a time.
    this.release(source);
    if (!this.isWanted(source) || this.failed.has(source)) return;

    const open = (asked: MediaStreamConstraints): Promise<MediaStream | undefined> =>
      this.media.open(asked).catch(() => undefined);
    const stream = (await open(constraints)) ?? (id ? await open(this.constraints(source, undefined)) : undefined);
    if (!stream) return void this.failed.add(source);
    if (!this.isWanted(source)) return this.media.close(stream);
    this.held.set(source, { stream, request });
    stream.getTracks()[0]?.addEventListener('ended', () => void this.settle());
  }

  private release(source: Source): void {
    const held = this.held.get(source);
    this.held.delete(source);
    if (held) this.media.close(held.stream);
  }

  private describe(): DevicesView {
    const { isReady, wishes, options, facing, isLoudspeakerOn } = this;
    const wanted = SOURCES.filter((source) => this.isWanted(source));
    const streams = Object.fromEntries(wanted.map((source) => [source, this.held.get(source)?.stream]));
    // A track's `muted` is the system's doing, as during a telephone call.
    const lost = wanted.filter((source) => this.failed.has(source) || streams[source]?.getTracks()[0]?.muted);
    const chosen = {
      microphone: this.chosen('microphone'),
      camera: this.chosen('camera'),
      speaker: this.chosen('speaker'),
    };
    return { isReady, wishes, streams, lost, options, chosen, facing, isLoudspeakerOn };
  }

  private publish(): void {
    for (const track of this.held.get('microphone')?.stream.getTracks() ?? []) track.enabled = this.wishes.microphone;
    const view = this.describe();
    const summary = ({ streams, ...facts }: DevicesView): string =>
      JSON.stringify([facts, streams.microphone?.id, streams.camera?.id]);
    if (summary(view) === summary(this.view)) return;
    this.view = view;
    for (const listener of [...this.listeners]) listener();
  }
}
