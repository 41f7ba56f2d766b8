import { type Document, isPair, isScalar, type Scalar, visit } from 'yaml';

/** The fields that people read, which stay as they were typed. */
const PROSE = ['en', 'de', 'title', 'summary', 'url'];
const SWITCH_WORDS = new Map([
  ...['true', 'yes', 'on', 'ja'].map((word) => [word, true] as const),
  ...['false', 'no', 'off', 'nein'].map((word) => [word, false] as const),
]);

/** `Alert score` is `alert_score`. */
export function toName(typed: unknown): string {
  return String(typed).trim().toLowerCase().replace(/\s+/g, '_');
}

function meaningOf(field: unknown, { value, source }: Scalar): unknown {
  if (value === null) return null;
  if (PROSE.includes(String(field))) return typeof value === 'string' ? value : source;
  if (typeof value !== 'string') return value;
  const name = toName(value);
  if (field === 'active') return SWITCH_WORDS.get(name) ?? name;
  if (field === 'type') return name.replace(/[-/_]+/g, '_');
  return /^\d+$/.test(name) ? Number(name) : name;
}

/** Takes names in any letter case, numbers in quotes and texts without them. Each keeps its place in the file. */
export function respell(document: Document): void {
  visit(document, {
    Pair(_index, { key, value }, ancestors) {
      if (!isScalar(key)) return;
      if (typeof key.value === 'string') key.value = toName(key.value);
      const parent = ancestors.at(-2);
      // The names in a score map are a programme's own, and may be those of fields.
      const isPoints = isPair(parent) && isScalar(parent.key) && parent.key.value === 'score_map';
      if (isScalar(value)) value.value = meaningOf(isPoints ? 'points' : key.value, value);
    },
  });
}
