import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { AttentionTables } from './attention';
import type { AuditTables } from './audit';
import type { ChangeTables } from './changes';
import type { ContactTables } from './contact';
import type { CoverTables } from './covers';
import type { FollowUpTables } from './follow-up';
import type { HospitalStayTables } from './hospital-stays';
import type { PatientTables } from './patients';
import type { QuestionnaireTables } from './questionnaires';
import type { ReminderTables } from './reminders';
import type { RestoreTables } from './restores';
import type { VisitTables } from './visits';
import type { VitalTables } from './vitals';

export interface Tables
  extends
    AccountTables,
    PatientTables,
    HospitalStayTables,
    VitalTables,
    AlertTables,
    FollowUpTables,
    AttentionTables,
    ContactTables,
    CoverTables,
    VisitTables,
    QuestionnaireTables,
    ReminderTables,
    RestoreTables,
    ChangeTables,
    AuditTables {
  health_probes: { id: string };
}
