// Letters that Unicode does not split into a base and an accent, with the spelling people type for them.
// prettier-ignore
const PLAIN_SPELLING: Record<string, string> = {
  ł: 'l', ø: 'o', đ: 'd', ð: 'd', þ: 'th', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', ħ: 'h', ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');

/** Lower case, without accents or apostrophes, with dashes and runs of spaces as one space. */
export const fold = (text: string): string =>
  text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(SPECIAL_LETTER, (letter) => PLAIN_SPELLING[letter] ?? letter)
    .replace(/[\s\-‐-―]+/g, ' ')
    .trim();

/** What identifies a plate or a licence number, however it is spaced. */
export const compactKey = (text: string): string => fold(text).replace(/[ .·]/g, '');

export function vehicleSearchText(vehicle: { plate: string; make: string; model: string; category: string }) {
  return `${compactKey(vehicle.plate)} ${fold(`${vehicle.make} ${vehicle.model} ${vehicle.category}`)}`;
}

export const searchWords = (query: string): string[] => fold(query).split(' ').filter(Boolean);

/** Whether folded text holds every word of a query, in any order. */
export const hasEveryWord = (foldedText: string, words: readonly string[]): boolean =>
  words.every((word) => foldedText.includes(word));
