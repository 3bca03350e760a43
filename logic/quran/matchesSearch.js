import {toAsciiDigits} from '../input/parseNumber';

/** Maps the spellings of a name to one form: "Al-Faatihah" and "al fatiha" give the same text. */
function normalizeName(text) {
  return toAsciiDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/ٱ/g, 'ا')
    .replace(/[^a-z0-9\u0622-\u063a\u0641-\u064a]/g, '')
    .replace(/ee/g, 'i')
    .replace(/oo|w/g, 'u')
    .replace(/sy/g, 'sh')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/ah$/, 'a');
}

/** Tells whether the typed `query` finds the juz or surah with this `name` and `number`. */
export function matchesSearch(query, {name, number}) {
  const normalizedQuery = normalizeName(query);
  return /^\d+$/.test(normalizedQuery)
    ? Number(normalizedQuery) === number
    : normalizeName(name).includes(normalizedQuery);
}
