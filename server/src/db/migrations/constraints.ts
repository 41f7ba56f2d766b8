import type { ColumnDefinitionBuilder } from 'kysely';

type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Constraint = (column) => column.notNull();
export const key: Constraint = (column) => column.notNull().primaryKey();
export const unique: Constraint = (column) => column.notNull().unique();

export function refersTo(table: string): Constraint {
  return (column) => column.notNull().references(`${table}.id`);
}

export function mayReferTo(table: string): Constraint {
  return (column) => column.references(`${table}.id`);
}
