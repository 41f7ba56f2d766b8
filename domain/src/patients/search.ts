const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd', ς: 'σ' };

/** Lower case, without accents or punctuation: "HF-00123" is one word, "hf00123". */
function plainWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßıłøđς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(/[\s,]+/)
    .map((word) => word.replace(/[^\p{L}\p{N}]/gu, ''))
    .filter(Boolean);
}

/** Müller, Mueller and Muller all become "muller". */
function withoutUmlautE(word: string): string {
  return word.replace(/([aou])e+/g, '$1');
}

/** A patient or an account matches if each of these is part of their `searchText`. They hold only letters and digits. */
export function searchWords(typed: string): string[] {
  return [...new Set(plainWords(typed).map(withoutUmlautE))];
}

/** Every spelling under which a code or user ID and a name are found, "hf123" for "HF-00123" among them. */
export function searchText(codeAndName: string): string {
  const spellings = plainWords(codeAndName).flatMap((word) => [
    word,
    withoutUmlautE(word),
    word.replace(/(^|\D)0+(?=\d)/g, '$1'),
  ]);
  return [...new Set(spellings)].join(' ');
}
