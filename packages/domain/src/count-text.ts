export const formatCount = (count: number): string => count.toLocaleString('en');

/** `1 rental`, `1,200 rentals`. */
export const counted = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
