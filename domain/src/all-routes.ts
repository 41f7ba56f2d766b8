import { SESSION_ROUTES } from './accounts/routes';
import { ADMINISTRATION_ROUTES } from './administration/routes';
import { ALERT_ROUTES } from './alerts/routes';
import { ATTENTION_ROUTES } from './attention/routes';
import { AUDIT_ROUTES } from './audit/routes';
import { CLINICAL_SUMMARY_ROUTES } from './clinical-summary/routes';
import { CONTACT_ROUTES } from './contact/routes';
import { ARTICLE_ROUTES } from './content/routes';
import { COVER_ROUTES } from './cover/routes';
import { DASHBOARD_ROUTES } from './dashboard/routes';
import { FIGURE_ROUTES } from './figures/routes';
import { HANDOVER_ROUTES } from './handover/routes';
import { HEALTH_ROUTES } from './health';
import { HOSPITAL_STAY_ROUTES } from './hospital-stays/routes';
import { NOTE_ROUTES } from './notes/routes';
import { ASSIGNMENT_ROUTES, PATIENT_ROUTES } from './patients/routes';
import { PULL_ROUTES } from './pull/routes';
import { QUESTIONNAIRE_ROUTES } from './questionnaires/routes';
import { REMINDER_ROUTES } from './reminders/routes';
import type { Route, Routes } from './route';
import { TASK_ROUTES } from './tasks/routes';
import { TIMELINE_ROUTES } from './timeline/routes';
import { TRIAGE_ROUTES } from './triage/routes';
import { VISIT_ROUTES } from './visits/routes';
import { VITALS_ROUTES } from './vitals/routes';
import { THRESHOLD_ROUTES } from './vitals/threshold-routes';

const TABLES: Routes[] = [
  ADMINISTRATION_ROUTES,
  ALERT_ROUTES,
  ARTICLE_ROUTES,
  ASSIGNMENT_ROUTES,
  ATTENTION_ROUTES,
  AUDIT_ROUTES,
  CONTACT_ROUTES,
  COVER_ROUTES,
  CLINICAL_SUMMARY_ROUTES,
  DASHBOARD_ROUTES,
  FIGURE_ROUTES,
  HANDOVER_ROUTES,
  HEALTH_ROUTES,
  HOSPITAL_STAY_ROUTES,
  NOTE_ROUTES,
  PATIENT_ROUTES,
  PULL_ROUTES,
  QUESTIONNAIRE_ROUTES,
  REMINDER_ROUTES,
  SESSION_ROUTES,
  TASK_ROUTES,
  THRESHOLD_ROUTES,
  TIMELINE_ROUTES,
  TRIAGE_ROUTES,
  VISIT_ROUTES,
  VITALS_ROUTES,
];

/** For the tests and benchmarks that must leave no call out. */
export const ALL_ROUTES: Route[] = TABLES.flatMap((table) => Object.values(table));
