import { registerAdministration } from './accounts/administration-routes';
import { registerSessions } from './accounts/session-routes';
import { registerAlerts } from './alerts/routes';
import { registerAudit } from './audit/routes';
import { registerArticles } from './content/routes';
import { registerHandover } from './handover/routes';
import { registerHospitalStays } from './hospital-stays/routes';
import type { App } from './http/app';
import { registerPatients } from './patients/routes';
import { registerQuestionnaires } from './questionnaires/routes';
import { registerSocket } from './realtime/routes';
import { registerReminders } from './reminders/routes';
import type { Services } from './services';
import { registerVisits } from './visits/routes';
import { registerVitals } from './vitals/routes';

/** Each adds its routes, socket handlers and timers. */
export const SUBJECTS: ((app: App, services: Services) => void)[] = [
  registerAudit,
  registerSocket,
  registerSessions,
  registerAdministration,
  registerPatients,
  registerHospitalStays,
  registerVitals,
  registerAlerts,
  registerVisits,
  registerQuestionnaires,
  registerReminders,
  registerArticles,
  registerHandover,
];
