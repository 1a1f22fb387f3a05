/** Letters that look the same in both scripts, at matching indexes. */
const LATIN_HOMOGLYPHS = 'aceopxykmthbi';
const CYRILLIC_HOMOGLYPHS = 'асеорхукмтнві';

// prettier-ignore
const TRANSLITERATIONS: Record<string, string> = {
  а: 'a', ә: 'a', б: 'b', в: 'v', г: 'g', ғ: 'g', д: 'd', е: 'e', э: 'e', ж: 'zh', з: 'z',
  и: 'i', і: 'i', ы: 'i', ı: 'i', к: 'k', қ: 'k', л: 'l', м: 'm', н: 'n', ң: 'n', о: 'o',
  ө: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ұ: 'u', ү: 'u', ф: 'f', х: 'h', һ: 'h',
  ц: 'ts', ч: 'ch', ш: 'sh', щ: 'sh', ю: 'iu', я: 'ia', ъ: '', ь: '',
};

/** Merges Latin spellings of one sound. The order matters. */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/shch/g, 'sh'],
  [/kh/g, 'h'],
  [/gh/g, 'g'],
  [/j/g, 'zh'],
  [/dzh/g, 'zh'],
  [/c(?!h)/g, 'k'],
  [/q/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/y/g, 'i'],
  [/tsts/g, 'ts'],
  [/i+e/g, 'e'],
  [/ui+/g, 'u'],
  [/([a-z])\1+/g, '$1'],
];

/** Returns null when a letter matching `script` has no homoglyph. */
function replaceHomoglyphs(word: string, script: RegExp, from: string, to: string): string | null {
  const isConvertible = word.match(script)?.every(letter => from.includes(letter));
  return isConvertible ? word.replace(script, letter => to.charAt(from.indexOf(letter))) : null;
}

function unifyScript(word: string): string {
  if (!/[a-z]/.test(word) || !/[\u0400-\u04ff]/.test(word)) {
    return word;
  }
  return (
    replaceHomoglyphs(word, /[a-z]/g, LATIN_HOMOGLYPHS, CYRILLIC_HOMOGLYPHS) ??
    replaceHomoglyphs(word, /[\u0400-\u04ff]/g, CYRILLIC_HOMOGLYPHS, LATIN_HOMOGLYPHS) ??
    word
  );
}

function foldWord(word: string): string {
  const letters = Array.from(unifyScript(word), letter => TRANSLITERATIONS[letter] ?? letter);
  return SPELLING_REPLACEMENTS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    letters.join(''),
  );
}

/**
 * Returns one key per word of `text`. The Russian, Kazakh and Latin spellings of a word share a
 * key: «Тәтті», «татти» and "tatti" all give `tati`.
 */
export function toSearchKeys(text: string): string[] {
  const words = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/s\u0327/g, 'sh')
    .replace(/[\p{M}\p{Cf}'’ʼ`]/gu, '')
    .replace(/ə/g, 'ә')
    .split(/[^\p{L}\p{N}]+/u);
  return words.map(foldWord).filter(key => key !== '');
}
