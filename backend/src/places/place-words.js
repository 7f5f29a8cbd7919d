import { OTHER_NAMES } from './other-names';

// Letters that Unicode doesn't take apart into a base and an accent.
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};
const SHORT = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

// Big towns also go by the start of their name: Frankfurt am Main, New York City.
const LONG_NAME_POPULATION = 50_000;
const LONG_NAME_ENDING = /( City$| (am|an der|vor der|im|upon|on|de la) |-(upon|on)-| \(|, ).*/;

/** Words without case, accents or punctuation. */
export const toWords = (text) =>
  text
    // These scripts put no space after a town's name, so each character counts as a word.
    .replace(/[\p{sc=Han}\p{sc=Hangul}]/gu, ' $& ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`ʻʼ]/gu, '')
    .replace(/[ßæœøłđðþıħ]/g, (letter) => PLAIN[letter])
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => SHORT.get(word) ?? word);

export const toKey = (text) => toWords(text).join(' ');

/** The ways in which people type a town's name. */
export function keysOfTown({ name, country, population }) {
  // Many towns have one plain word for a name, and indexing them all takes long enough.
  if (/^[A-Z][a-z]{6,}$/.test(name) && !OTHER_NAMES[country]?.[name]) return [name.toLowerCase()];
  const names = [...name.split(' / '), ...(OTHER_NAMES[country]?.[name]?.split(', ') ?? [])];
  const spellings = new Set(names.flatMap((each) => [each, each.replace(/[äöü]/gi, '$&e')]));
  if (population >= LONG_NAME_POPULATION) spellings.add(name.replace(LONG_NAME_ENDING, ''));
  return new Set([...spellings].map(toKey));
}
