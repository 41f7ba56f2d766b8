import type { Person } from '@telehf/domain/patients/people';

/** For a profile that a row may refer to, joined with its name. */
export function personOrNull(profileId: string | null, display_name: string | null): Person | null {
  return profileId !== null && display_name !== null ? { id: profileId, display_name } : null;
}
