export const STAFF_ROLES = ['assistant', 'specialist', 'admin'] as const;
export const ROLES = ['patient', ...STAFF_ROLES] as const;
export type Role = (typeof ROLES)[number];

/** The eHealth platform, which holds a token for the feed and is nobody's account. */
export const PLATFORM = 'platform';
export type CallerRole = Role | typeof PLATFORM;

/** A token with a scope opens only the calls that name that scope. */
export type TokenScope = 'alert_count' | 'feed';

/** Those who are told of an alert as it is raised. */
export function isOnCareTeam(role: Role | undefined): boolean {
  return role === 'specialist' || role === 'assistant';
}

export function isStaff(role: CallerRole): boolean {
  return role !== 'patient';
}
