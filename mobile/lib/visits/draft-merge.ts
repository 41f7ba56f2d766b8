import type { NoteDraft } from '@telehf/domain/visits/schemas';

export const EMPTY_DRAFT: NoteDraft = { status: null, by_phone: false, note: '', follow_up: false };

/** The server trims a note, so outer spaces make no difference. */
export function isSameDraft(one: NoteDraft, other: NoteDraft): boolean {
  const facts = ({ status, by_phone = false, note, follow_up }: NoteDraft): string =>
    JSON.stringify([status, by_phone, note.trim(), follow_up]);
  return facts(one) === facts(other);
}

/** Where both devices have changed the text, nothing that either wrote is lost. */
function mergeText(base: string, mine: string, theirs: string): string {
  const [before, own, other] = [base.trim(), mine.trim(), theirs.trim()];
  if (other === before || other === own) return mine;
  if (own === before || own === '') return theirs;
  if (other === '') return mine;
  const isAppended = own.startsWith(before) && other.startsWith(before);
  return `${other}\n${isAppended ? mine.trimStart().slice(before.length).trimStart() : mine}`;
}

/** Joins this device's draft and the server's, both of which grew from `base`. */
export function mergeDrafts(base: NoteDraft, mine: NoteDraft, theirs: NoteDraft): NoteDraft {
  const isOutcomeMine = mine.status !== base.status || Boolean(mine.by_phone) !== Boolean(base.by_phone);
  const { status, by_phone } = isOutcomeMine ? mine : theirs;
  const { follow_up } = mine.follow_up === base.follow_up ? theirs : mine;
  return { status, by_phone, follow_up, note: mergeText(base.note, mine.note, theirs.note) };
}
