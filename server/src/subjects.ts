import { registerSessions } from './accounts/session-routes';
import { registerSocket } from './accounts/socket-route';
import { registerWriteReceipts } from './accounts/write-receipts';
import { registerAdministration } from './administration/routes';
import { registerAlerts } from './alerts/routes';
import { registerAssignment } from './assignment/routes';
import { registerAttention } from './attention/routes';
import { registerAudit } from './audit/routes';
import { registerClinicalSummary } from './clinical-summary/routes';
import { registerContact } from './contact/routes';
import { registerArticles } from './content/routes';
import { registerCover } from './cover/routes';
import { registerDashboard } from './dashboard/routes';
import { registerFigures } from './figures/routes';
import { registerHandover } from './handover/routes';
import { registerHospitalStays } from './hospital-stays/routes';
import type { App } from './http/app';
import { registerNotes } from './notes/routes';
import { registerPatients } from './patients/routes';
import { registerPull } from './pull/routes';
import { registerQuestionnaires } from './questionnaires/routes';
import { registerReminders } from './reminders/routes';
import type { Services } from './services';
import { registerTasks } from './tasks/routes';
import { registerTimeline } from './timeline/routes';
import { registerTriage } from './triage/routes';
import { registerVisits } from './visits/routes';
import { registerVitals } from './vitals/routes';

/** Each adds its routes, socket handlers and timers. */
export const SUBJECTS: ((app: App, services: Services) => void)[] = [
  registerAudit,
  registerWriteReceipts,
  registerSocket,
  registerSessions,
  registerAdministration,
  registerPatients,
  registerAssignment,
  registerCover,
  registerDashboard,
  registerHospitalStays,
  registerVitals,
  registerAlerts,
  registerAttention,
  registerTriage,
  registerTasks,
  registerNotes,
  registerClinicalSummary,
  registerTimeline,
  registerVisits,
  registerQuestionnaires,
  registerReminders,
  registerContact,
  registerArticles,
  registerPull,
  registerFigures,
  registerHandover,
];
