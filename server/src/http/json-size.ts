import { invalid } from './errors';
import { LIMITS } from './limits';

/** A schema judges every field and item before it counts them, which for a megabyte of them would take seconds. */
export function refuseOversizedJson(json: unknown): void {
  const values = [json];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const isList = Array.isArray(value);
    const size = isList ? value.length : Object.keys(value).length;
    if (!isList && size > LIMITS.fieldsPerObject)
      throw invalid('too_many_fields', `An object can have at most ${LIMITS.fieldsPerObject} fields`);
    if (values.length + size > LIMITS.jsonValues)
      throw invalid('too_many_values', `A body can have at most ${LIMITS.jsonValues} values`);
    values.push(...Object.values(value));
  }
}
