export interface ReminderTables {}
