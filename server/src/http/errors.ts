import { type CallerRole, isStaff } from '@telehf/domain/accounts/roles';
import { type ErrorBody, firstError } from '@telehf/domain/wire';
import type * as z from 'zod';

/** A refusal that the caller may see. Any other error becomes a bare 500. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  static from(error: unknown): ApiError {
    return error instanceof ApiError ? error : new ApiError(500, 'server_error', 'The server could not do this');
  }

  get body(): ErrorBody {
    return { error: this.code, message: this.message, ...(this.field && { field: this.field }) };
  }
}

export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `There is no such ${what}`);
}

export function forbidden(): ApiError {
  return new ApiError(403, 'forbidden', 'Your role may not do this');
}

export function participationEnded(): ApiError {
  return new ApiError(403, 'ended', 'Your participation has ended');
}

class StaffDeactivated extends ApiError {
  override get body(): ErrorBody {
    return { ...super.body, audience: 'staff' };
  }
}

export function accountEnded(role: CallerRole): ApiError {
  return isStaff(role) ? new StaffDeactivated(403, 'ended', 'Your account has been deactivated') : participationEnded();
}

export function invalid(code: string, message: string, field?: string): ApiError {
  return new ApiError(422, code, message, field);
}

export function idTaken(): ApiError {
  return invalid('id_taken', 'id: Already in use', 'id');
}

export function conflict(code: string, message: string): ApiError {
  return new ApiError(409, code, message);
}

export function unavailable(): ApiError {
  return new ApiError(503, 'unavailable', 'The server cannot reach its database');
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const { error, message, field } = firstError(parsed.error);
  throw invalid(error, message, field);
}
