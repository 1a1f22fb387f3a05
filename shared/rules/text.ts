/** Control characters other than tab and line feed, unpaired surrogates, and zero-width spaces. */
const UNSTORABLE_CHARACTERS = /[^\P{Cc}\t\n]|[\p{Cs}\u200B\uFEFF]/gu;

/** Returns the stored form of multiline user input. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

/** Returns the stored form of single-line user input. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Removes the whitespace, dashes and invisible marks of a typed or pasted code. */
export function normalizeDigitCode(code: string): string {
  return code.replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}
