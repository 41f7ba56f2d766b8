import { DAY, HOUR, MINUTE, toInstant } from '@telehf/domain/time';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { freeStarts } from './diary';
import { EMPTY_DRAFT, mergeDrafts } from './draft-merge';
import { visitNews } from './news';

vi.mock('@/lib/i18n', () => ({ i18n: { language: 'en' } }));

const NOW = Date.parse('2027-03-10T07:00:00+01:00');

const visitAt = (startsAt, more = {}) => ({
  id: `${startsAt} ${more.series_id}`,
  status: 'scheduled',
  starts_at: toInstant(startsAt),
  duration_min: 20,
  series_id: null,
  ...more,
});

describe('drafts from two devices', () => {
  const merged = (...notes) => mergeDrafts(...notes.map((note) => ({ ...EMPTY_DRAFT, note }))).note;

  test('give the newer text, or both additions', () => {
    expect(merged('Ankles.', 'Ankles.', 'Ankles. Dose doubled.')).toBe('Ankles. Dose doubled.');
    expect(merged('Ankles.', 'Ankles. Short of ', 'Ankles.')).toBe('Ankles. Short of ');
    expect(merged('Ankles.', 'Ankles. Tired.', 'Ankles. Dose doubled.')).toBe('Ankles. Dose doubled.\nTired.');
  });

  test('lose no word that either added', () => {
    const edit = fc.tuple(fc.nat(3), fc.nat(3), fc.boolean());
    const edited = ([at, removed, adds], word) =>
      ['one', 'two', 'three'].toSpliced(at, removed, ...(adds ? [word] : [])).join(' ');
    fc.assert(
      fc.property(edit, edit, (mine, theirs) => {
        const text = merged('one two three', edited(mine, 'mine'), edited(theirs, 'theirs'));
        expect([text.includes('mine'), text.includes('theirs')]).toEqual([mine[2], theirs[2]]);
      }),
    );
  });
});

describe('the patient is told', () => {
  const cancelledSeries = (series_id, changedAt) =>
    Array.from({ length: 26 }, (_, week) =>
      visitAt(NOW + (3 + 7 * week) * DAY, { series_id, status: 'cancelled', changed_at: toInstant(changedAt) }),
    );

  test('once of a series that was cancelled twice, after tomorrow’s cancellation', () => {
    const tomorrow = visitAt(NOW + DAY, { status: 'cancelled', changed_at: toInstant(NOW) });
    const [first, second] = [cancelledSeries('first', NOW - HOUR), cancelledSeries('second', NOW)];
    expect(visitNews([...first, ...second, tomorrow], NOW)).toEqual([
      { visit: tomorrow, hasFollowing: false },
      { visit: second[0], hasFollowing: true },
    ]);
  });

  test('of no cancellation whose time was scheduled again', () => {
    const cancelled = visitAt(NOW + DAY, { status: 'cancelled', changed_at: toInstant(NOW) });
    expect(visitNews([cancelled, visitAt(NOW + DAY)], NOW)).toEqual([]);
  });

  test('of a move for a week, and again on the day before its former time', () => {
    const moved = visitAt(NOW + 22 * DAY, { moved_from: toInstant(NOW + 20 * DAY), changed_at: toInstant(NOW) });
    const isTold = (days) => visitNews([moved], NOW + days * DAY).length > 0;
    expect([0, 6, 8, 19.5, 21].map(isTold)).toEqual([true, true, false, true, false]);
  });
});

test('a free time overlaps no visit, and one follows straight on the last', () => {
  const slot = fc.record({ minute: fc.nat(7 * 12), duration_min: fc.constantFrom(15, 20, 45, 60) });
  fc.assert(
    fc.property(fc.array(slot, { minLength: 1, maxLength: 8 }), fc.integer({ min: 15, max: 60 }), (slots, length) => {
      const spans = slots.map(({ minute, duration_min }) => [60 + 5 * minute, 60 + 5 * minute + duration_min]);
      const taken = spans.map(([from, until]) => visitAt(NOW + from * MINUTE, { duration_min: until - from }));
      const starts = freeStarts(NOW, length, taken, NOW).map((start) => (start - NOW) / MINUTE);
      for (const start of starts)
        expect(spans.filter(([from, until]) => from < start + length && start < until)).toEqual([]);
      expect(starts).toContain(Math.max(...spans.map(([, until]) => until)));
    }),
  );
});
