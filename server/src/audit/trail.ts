import type { Actor } from '../http/actor';

export interface Trail {
  patientIds: Set<string>;
  createdId?: string;
  /** The record that was made before a write began. */
  attemptId?: string;
}

// Each request has an actor object of its own, and every query about patients is handed it.
const trails = new WeakMap<Actor, Trail>();

export function startTrail(actor: Actor): void {
  trails.set(actor, { patientIds: new Set() });
}

/** Undefined for a request that is not audited. */
export function trailOf(actor: Actor): Trail | undefined {
  return trails.get(actor);
}

export function endTrail(actor: Actor): void {
  trails.delete(actor);
}

export function notePatients(actor: Actor, ids: Iterable<string>): void {
  const trail = trails.get(actor);
  if (trail) for (const id of ids) trail.patientIds.add(id);
}
