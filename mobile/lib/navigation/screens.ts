import type { Role } from '@telehf/domain/accounts/roles';
import type { PatientsQuery } from '@telehf/domain/dashboard/schemas';

/** The ids of what a call began from, which go along to its note. */
export type CallOrigin = { task?: string; alert?: string; patient?: string };

/**
 * Every screen, with its parameters. These show in the browser's address and history,
 * so they are strings, never hold a name, and may have been typed by hand.
 */
export type ScreenParams = {
  SignIn: undefined;
  NewPassword: undefined;
  Disclaimer: undefined;
  Ended: undefined;

  Settings: undefined;
  Password: undefined;
  Call: CallOrigin & { id: string; joined?: 'yes' | 'no' };
  NotFound: undefined;

  Today: undefined;
  History: undefined;
  Visits: undefined;
  Reminders: undefined;
  Information: undefined;
  CallTest: undefined;
  Record: { correct?: string } | undefined;
  Entry: { id: string };
  Sync: undefined;
  CallRequest: undefined;
  Answered: undefined;
  Questionnaire: { id: string; date: string };
  NewReminder: undefined;
  Reminder: { id: string };
  Article: { id: string };

  Patients:
    | (Pick<PatientsQuery, 'region' | 'assistant_id' | 'view' | 'urgency'> & {
        cursor?: string;
        alert?: string;
        row?: string;
      })
    | undefined;
  Tasks: { list?: string; task?: string } | undefined;
  Agenda: undefined;
  Cover: undefined;
  Figures: { from?: string; to?: string } | undefined;
  Patient: { id: string; tab?: string };
  Alert: { id: string };
  EnterVitals: { id: string };
  Thresholds: { id: string };
  Schedule: { patientId: string; move?: string };
  Note: CallOrigin & { id: string; by?: 'phone' };

  Accounts: undefined;
  Audit: undefined;
  Enrol: undefined;
  CorrectEnrolment: { id: string };
  NewStaff: { role?: string } | undefined;
};

export type ScreenName = keyof ScreenParams;

/** The screens that are tabs, by their navigator. Every other screen lies directly in its role's stack. */
export const TABS = {
  PatientTabs: ['Today', 'History', 'Visits', 'Reminders', 'Information'],
  StaffTabs: ['Patients', 'Tasks', 'Agenda', 'Cover', 'Figures'],
} satisfies Record<string, ScreenName[]>;

/** What the staff's navigation leads to. */
export type SectionName = (typeof TABS.StaffTabs)[number] | 'Accounts' | 'Audit';

export function tabNavigatorOf(name: string): string | undefined {
  return Object.entries<string[]>(TABS).find(([, tabs]) => tabs.includes(name))?.[0];
}

/** A screen's name, then its parameters if it needs any. */
export type Target = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

type PlainScreen = { [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never }[ScreenName];

/** A target as one value: `'Today'` or `['Patient', { id }]`. */
export type Destination = PlainScreen | Target;

export function targetOf(destination: Destination): Target {
  return typeof destination === 'string' ? ([destination] as Target) : destination;
}

export const HOME = {
  patient: 'Today',
  assistant: 'Patients',
  specialist: 'Patients',
  admin: 'Accounts',
} as const satisfies Record<Role, PlainScreen>;
