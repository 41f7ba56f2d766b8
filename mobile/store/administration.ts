import type { ContactBody, EnrolmentBody, IssuedAccess, StaffBody } from '@telehf/domain/administration/schemas';

import type { Outcome } from '@/lib/api/client';

import { request, store } from '.';
import { api } from './api';

export function refreshAccounts(): void {
  store.dispatch(api.util.invalidateTags(['Accounts', 'Patients']));
}

/** Not an RTK Query mutation, which would keep the one-time password of its answer in the store. */
async function change<Data>(url: string, body?: object, method: 'POST' | 'PUT' = 'POST'): Promise<Outcome<Data>> {
  const outcome = await request<Data>({ method, url, body });
  refreshAccounts();
  return outcome;
}

export function enrolPatient(enrolment: EnrolmentBody): Promise<Outcome<IssuedAccess>> {
  return change('/admin/patients', enrolment);
}

export function createStaff(staff: StaffBody): Promise<Outcome<IssuedAccess>> {
  return change('/admin/staff', staff);
}

export function replaceContact(profileId: string, contact: ContactBody): Promise<Outcome<{ ok: true }>> {
  return change(`/admin/accounts/${profileId}/contact`, contact, 'PUT');
}

export function resetPassword(profileId: string): Promise<Outcome<IssuedAccess>> {
  return change(`/admin/accounts/${profileId}/reset`);
}

export function deactivateAccount(profileId: string): Promise<Outcome<{ ok: true }>> {
  return change(`/admin/accounts/${profileId}/deactivate`);
}
