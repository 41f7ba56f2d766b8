export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The device's storage, with what did not fit on it laid over it for as long as the app runs. */
export class Disk {
  /** `null` hides a key. */
  private readonly memory = new Map<string, string | null>();

  constructor(
    private readonly storage: Storage,
    private readonly dropCaches: () => Promise<void>,
  ) {}

  async keys(prefix: string): Promise<string[]> {
    const all = new Set([...(await this.storage.getAllKeys()), ...this.memory.keys()]);
    return [...all].filter((key) => key.startsWith(prefix) && this.memory.get(key) !== null);
  }

  /** The values of those keys that exist. */
  async read(keys: string[]): Promise<string[]> {
    const stored = await this.storage.multiGet(keys);
    return stored.flatMap(([key, value]) => (this.memory.has(key) ? this.memory.get(key) : value) ?? []);
  }

  /** Rejects if the value does not reach the storage, even in place of the caches. */
  async write(key: string, value: string): Promise<void> {
    await this.storage.setItem(key, value).catch(async () => {
      await this.dropCaches();
      await this.storage.setItem(key, value);
    });
    this.memory.delete(key);
  }

  /** For what must not stop the sending, and does no harm if a restart forgets it. Says whether it was stored. */
  async writeOrHold(key: string, value: string): Promise<boolean> {
    await this.write(key, value).catch(() => this.hold(key, value));
    return !this.isHeld(key);
  }

  isHeld(key: string): boolean {
    return this.memory.has(key);
  }

  hold(key: string, value: string | null): void {
    this.memory.set(key, value);
  }

  async remove(key: string): Promise<void> {
    if (this.isHeld(key)) this.hold(key, null);
    await this.storage.removeItem(key);
    this.memory.delete(key);
  }
}
