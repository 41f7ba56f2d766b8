export interface VisitTables {}
