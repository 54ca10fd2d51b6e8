import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { fold, hasEveryWord } from '../folding';
import { fullName } from './matching';
import type { Client } from './schemas';

type Searchable = Pick<
  Client,
  'firstName' | 'lastName' | 'company' | 'email' | 'phone' | 'licenceNumber' | 'plateKeys'
>;

/** Folded words with a space before and after each, so that a word's start and end can be searched for. */
export interface SearchText {
  name: string;
  all: string;
}

/** Groups of digits join into one word, so a phone number is the same however it is spaced. */
const wordsOf = (text: string): string[] =>
  fold(text.replace(/\(0\)|[.·+]/g, '').replace(/[,;/()]/g, ' '))
    .replace(/(\d) (?=\d)/g, '$1')
    .split(' ')
    .filter(Boolean);

const spaced = (words: string[]) => ['', ...words, ''].join(' ');

const TWO_LETTER_SPELLING: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Müller is typed as Muller or as Mueller. */
function nameSpellings(name: string): string[] {
  const lowerCase = name.normalize().toLowerCase();
  const spelledOut = lowerCase.replace(/[äöüøå]/g, (letter) => TWO_LETTER_SPELLING[letter] ?? letter);
  return spelledOut === lowerCase ? wordsOf(name) : [...new Set([...wordsOf(name), ...wordsOf(spelledOut)])];
}

const CALLING_CODES = new Set<string>(getCountries().map((country) => getCountryCallingCode(country)));

/** `+33612345678` is also dialled as `0033612345678` and `0612345678`. */
function phoneSpellings(phone: string): string[] {
  const digits = phone.replace(/\D/g, '');
  if (!phone.startsWith('+')) return [digits];
  const codeLength = [1, 2].find((length) => CALLING_CODES.has(digits.slice(0, length))) ?? 3;
  return [`00${digits}`, `0${digits.slice(codeLength)}`];
}

export function clientSearchText(client: Searchable): SearchText {
  const name = nameSpellings(fullName(client));
  const others = [
    ...[client.company, client.email].flatMap((text) => (text ? wordsOf(text) : [])),
    ...(client.phone ? phoneSpellings(client.phone) : []),
    wordsOf(client.licenceNumber ?? '').join(''),
    ...client.plateKeys.map((key) => key.replace(/[+,;/()]/g, '')),
  ];
  return { name: spaced(name), all: spaced([...name, ...others.filter(Boolean)]) };
}

export const NO_MATCH = -1;
export const MATCH_RANKS = 5;

/** The pieces of text that a query looks for. */
function needlesOf(query: string) {
  const typed = wordsOf(query);
  // The longest word is the likeliest to rule a client out.
  const words = [...new Set(typed)].sort((a, b) => b.length - a.length);
  const joined = typed.join('');
  return {
    words,
    wordStarts: words.map((word) => ` ${word}`),
    wholeWords: words.map((word) => ` ${word} `),
    wholeNameLength: spaced(typed).length,
    /** A plate or licence that was typed in pieces. */
    rejoined: typed.length > 1 ? joined : null,
    wholeIdentifier: /[\d@]/.test(joined) ? ` ${joined} ` : null,
  };
}

/** Gives a function that ranks a client against a query: 0 is the best match, `NO_MATCH` none. */
export function clientRanker(query: string): (text: SearchText) => number {
  const { words, wordStarts, wholeWords, wholeNameLength, rejoined, wholeIdentifier } = needlesOf(query);
  if (words.length === 0) return () => 0;

  return ({ name, all }) => {
    if (!hasEveryWord(all, words)) return NO_MATCH;
    if (wholeIdentifier && all.includes(wholeIdentifier)) return 0;
    if (hasEveryWord(name, wordStarts)) {
      if (!hasEveryWord(name, wholeWords)) return 2;
      return name.length === wholeNameLength ? 0 : 1;
    }
    return hasEveryWord(all, wordStarts) || (rejoined && all.includes(rejoined)) ? 3 : 4;
  };
}

export interface SearchClue {
  text: keyof SearchText;
  needles: string[];
  /** The exact length of the client's `name`. */
  nameLength?: number;
}

/** For an index: a client of a rank holds every needle of at least one of that rank's clues. */
export function cluesByRank(query: string): SearchClue[][] {
  const { words, wordStarts, wholeWords, wholeNameLength, rejoined, wholeIdentifier } = needlesOf(query);
  if (words.length === 0) return [[{ text: 'all', needles: [] }]];
  const anywhere = (needle: string | null): SearchClue[] =>
    needle ? [{ text: 'all', needles: [needle] }] : [];
  return [
    [{ text: 'name', needles: wholeWords, nameLength: wholeNameLength }, ...anywhere(wholeIdentifier)],
    [{ text: 'name', needles: wholeWords }],
    [{ text: 'name', needles: wordStarts }],
    [{ text: 'all', needles: wordStarts }, ...anywhere(rejoined)],
    [{ text: 'all', needles: words }],
  ];
}
