import fc from 'fast-check';
import { test } from 'vitest';

import { searchText, searchWords } from './search';

const finds = (typed, stored) => searchWords(typed).every((word) => searchText(stored).includes(word));

test('any text finds itself, and any start of itself', () => {
  const name = fc.string({ unit: fc.constantFrom(...'aeouäöüßAEÜİı019- '), maxLength: 12 });
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => finds(text, text)));
  fc.assert(fc.property(name, name, (start, rest) => finds(start.toUpperCase(), start + rest)));
});

test('search words hold nothing that LIKE would read as a pattern', () => {
  fc.assert(fc.property(fc.string(), (typed) => !/[%_\\]/.test(searchWords(typed).join(''))));
});
