export const STAFF_ROLES = ['assistant', 'specialist', 'admin'] as const;
export const ROLES = ['patient', ...STAFF_ROLES] as const;
export type Role = (typeof ROLES)[number];

/** A token with a scope opens only the calls that name that scope. */
export type TokenScope = 'alert_count';

export function isStaff(role: Role): boolean {
  return role !== 'patient';
}
