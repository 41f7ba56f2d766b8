export const STAFF_ROLES = ['assistant', 'specialist', 'admin'] as const;
export const ROLES = ['patient', ...STAFF_ROLES] as const;
export type Role = (typeof ROLES)[number];

export function isStaff(role: Role): boolean {
  return role !== 'patient';
}
