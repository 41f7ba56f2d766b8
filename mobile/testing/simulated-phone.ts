import { randomUUID } from 'node:crypto';

import { PULL_ROUTES } from '@telehf/domain/pull/routes';
import { clockShift } from '@telehf/domain/sync/phone-clock';
import { toInstant } from '@telehf/domain/time';
import { SERVER_TIME_HEADER } from '@telehf/domain/wire';
import axios from 'axios';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import { createApiClient, type Send } from '@/lib/api/client';
import { createLocalLocks } from '@/lib/platform/locks';
import { afterPull, dropCache, EMPTY_CACHE, writeCache } from '@/lib/sync/cache';
import { type Device, type KnownTime, Queue } from '@/lib/sync/queue';
import { renewCache } from '@/lib/sync/renew-cache';

import type { Programme, TestPatient } from '../../server/src/testing/programme';

export const NETWORK_FAULTS = [
  'lost request',
  'lost answer',
  'late duplicate',
  'delayed',
  '500 before',
  '500 after',
  'proxy 502',
  'portal',
  'json portal',
  '408',
  '429',
] as const;
export const DISK_FAULTS = ['fails', 'fails after', 'killed', 'killed after'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number] | 'killed after';
export type DiskFault = (typeof DISK_FAULTS)[number];
type Answer = Pick<AxiosResponse, 'status' | 'headers' | 'data'>;

export class SimulatedFault extends Error {}

/** The real queue and API client, on a disk, a network and a clock that misbehave on request. */
export class SimulatedPhone {
  readonly disk = new Map<string, string>();
  /** Requests that are still travelling, and will arrive after their sender has given up. */
  readonly stragglers: InjectOptions[] = [];
  readonly requests: InjectOptions[] = [];
  known: KnownTime = { lastContact: null, clockShift: 0 };
  clockError = 0;
  /** In characters. The cache gives way. */
  capacity = Infinity;
  isKilled = false;
  networkFault: (request: InjectOptions) => NetworkFault | undefined | Promise<undefined> = () => undefined;
  diskFault: () => DiskFault | undefined = () => undefined;
  queue: Queue;
  cache = EMPTY_CACHE;
  readonly send: Send;

  constructor(
    /** Replaced when the server is restored. */
    public programme: Pick<Programme, 'app' | 'clock'>,
    private readonly patient: TestPatient,
  ) {
    this.queue = this.launch();
    const onContact = (serverTime: number): void =>
      void (this.known = { lastContact: serverTime, clockShift: clockShift(this.now(), serverTime) });
    const adapter: AxiosAdapter = async (config) => ({ ...(await this.transmit(config)), statusText: '', config });
    const client = createApiClient({ baseUrl: '', onContact, adapter });
    this.send = (route, input, options) => client(route, input, { ...options, token: patient.token });
  }

  now(): number {
    return this.programme.clock.now() + this.clockError;
  }

  /** Starts the app afresh, with nothing but its disk. */
  launch(): Queue {
    this.isKilled = false;
    const { disk } = this;
    const storage: Device['storage'] = {
      getAllKeys: () => this.onDisk(() => [...disk.keys()].reverse()),
      multiGet: (keys) => this.onDisk(() => keys.map((key) => [key, disk.get(key) ?? null] as const)),
      setItem: (key, value) => this.onDisk(() => this.store(key, value)),
      removeItem: (key) => this.onDisk(() => void disk.delete(key)),
    };
    const withLock = createLocalLocks();
    this.queue = new Queue(
      {
        storage,
        dropCaches: () => dropCache({ storage, withLock }),
        withLock,
        now: () => this.now(),
        newId: randomUUID,
      },
      this.patient.id,
    );
    return this.queue;
  }

  /** Like the app's own, but for what it tells the screens. */
  pull(): Promise<void> {
    return renewCache(this.queue, this.send, async (send) => {
      const before = this.cache;
      const { data } = await send(PULL_ROUTES.pull, { query: { token: before.token } });
      if (!data) return false;
      this.cache = afterPull(before, this.patient.id, data);
      return writeCache(this.queue.device, before, this.cache);
    });
  }

  usedSpace(): number {
    return [...this.disk.values()].reduce((sum, value) => sum + value.length, 0);
  }

  protected arrive(request: InjectOptions): Promise<LightMyRequestResponse> {
    return this.programme.app.inject(request);
  }

  private store(key: string, value: string): void {
    const growth = value.length - (this.disk.get(key)?.length ?? 0);
    if (growth > 0 && this.usedSpace() + growth > this.capacity) throw new SimulatedFault('full');
    this.disk.set(key, value);
  }

  private async onDisk<Result>(operation: () => Result): Promise<Result> {
    const fault = this.isKilled ? 'killed' : this.diskFault();
    if (!fault) return operation();
    if (fault.endsWith('after')) operation();
    if (fault.startsWith('killed')) this.isKilled = true;
    throw new SimulatedFault(fault);
  }

  private async transmit(config: InternalAxiosRequestConfig<string>): Promise<Answer> {
    const headers = config.headers.toJSON() as Record<string, string>;
    const request = {
      method: config.method as InjectOptions['method'],
      url: axios.getUri(config),
      headers,
      payload: config.data,
    };
    this.requests.push(request);
    const timedOut = new Promise<never>((_, reject) => config.signal?.addEventListener?.('abort', reject));
    const fault = this.isKilled ? 'lost request' : await Promise.race([this.networkFault(request), timedOut]);
    const ours = (status: number, error: string): Answer => ({
      status,
      headers: { [SERVER_TIME_HEADER]: toInstant(this.programme.clock.now()) },
      data: JSON.stringify({ error, message: error }),
    });

    if (fault === 'delayed' || fault === 'late duplicate') this.stragglers.push(request);
    if (fault === 'lost request' || fault === 'delayed') throw new SimulatedFault(fault);
    if (fault === 'portal') return { status: 200, headers: {}, data: '<html>Welcome to our hotel</html>' };
    if (fault === 'json portal')
      return { status: 403, headers: {}, data: '{"error":"ended","message":"Buy a day pass"}' };
    if (fault === 'proxy 502') return { status: 502, headers: {}, data: 'Bad Gateway' };
    if (fault === '500 before') return ours(500, 'server_error');
    if (fault === '408') return ours(408, 'timeout');
    if (fault === '429') return ours(429, 'too_many_requests');

    const response = await this.arrive(request);
    if (fault === 'killed after') this.isKilled = true;
    if (fault === 'lost answer' || fault === 'killed after') throw new SimulatedFault(fault);
    if (fault === '500 after') return ours(500, 'server_error');
    return { status: response.statusCode, headers: response.headers as Answer['headers'], data: response.body };
  }
}
