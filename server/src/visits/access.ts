import { REFUSALS } from '@telehf/domain/visits/states';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { Tables } from '../db/tables';
import type { VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { ApiError } from '../http/errors';
import { visibleTo } from '../patients/access';
import { isOnRecord, isUnfinished } from './conditions';

const where = expressionBuilder<Tables, 'televisits'>();

/** Whoever sees a patient sees their visits. A host also keeps a visit that they have begun, until its note is saved. */
export function visitVisibleTo(actor: Actor): Expression<SqlBool> {
  const isHost = where('televisits.assistant_id', '=', actor.id);
  const isKnown = where.or([isOnRecord, isHost]);
  if (actor.role === 'specialist' || actor.role === 'admin') return isKnown;

  const patients = where.selectFrom('patients').select('patients.id').where(visibleTo(actor));
  const isOwnPatients = where('televisits.patient_id', 'in', patients);
  if (actor.role === 'patient') return where.and([isOwnPatients, isOnRecord]);
  const isHeld = where.and([isHost, where('televisits.assistant_joined_at', 'is not', null), isUnfinished]);
  // Follows from the rest, but lets a list start from the patients, and so use the index of their open visits.
  const held = where.selectFrom('televisits').select('televisits.patient_id as id').where(isHeld);
  const isKnownPatients = where('televisits.patient_id', 'in', patients.unionAll(held));
  return where.and([isKnownPatients, where.or([isOwnPatients, isHeld]), isKnown]);
}

/** For an actor who sees the visit. A stand-in can take the place of the patient's assistant, until that one has joined. */
export function mayHost(actor: Actor, visit: VisitRow, patientsAssistantId: string): boolean {
  const isVacant = visit.assistant_id === patientsAssistantId && visit.assistant_joined_at === null;
  return visit.assistant_id === actor.id || (actor.role === 'assistant' && isVacant);
}

/** A specialist can write an overdue note, or a host who is away for good would leave the visit open for ever. */
export function mayNote(actor: Actor, visit: VisitRow, patientsAssistantId: string, isOverdue: boolean): boolean {
  return mayHost(actor, visit, patientsAssistantId) || (actor.role === 'specialist' && isOverdue);
}

export function notHost(): ApiError {
  return new ApiError(403, 'not_host', REFUSALS.not_host);
}
